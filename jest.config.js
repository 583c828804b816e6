const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'nativewind',
  'react-error-boundary',
];

function createProject(displayName, platform, options) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    // The preset replaces the Babel options, so the project's own configuration is named again.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...preset.transform['\\.[jt]sx?$'][1], configFile: require.resolve('./babel.config') },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
      // Jest has no XMLHttpRequest, so real requests need the Node builds.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
    },
    setupFiles: ['<rootDir>/tests/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTests.ts'],
    ...options,
  };
}

const appTests = {
  testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['<rootDir>/tests/acceptance/'],
};

const acceptanceTests = {
  testMatch: ['<rootDir>/tests/acceptance/**/*.test.ts?(x)'],
  globalSetup: '<rootDir>/tests/support/realServer/jestGlobalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/realServer/jestGlobalTeardown.ts',
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', 'ios', appTests),
    createProject('android', 'android', appTests),
    createProject('acceptance-ios', 'ios', acceptanceTests),
    createProject('acceptance-android', 'android', acceptanceTests),
  ],
};
