const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const UNWATCHED_DIRECTORIES = ['server', 'screenshots', 'test-results'];

/** Returns the Metro configuration of the production (repository root) or development (dev/) entry. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [
    config.resolver.blockList,
    UNWATCHED_DIRECTORIES.map((name) => new RegExp(`^${path.join(REPOSITORY_ROOT, name)}/`)),
  ].flat();

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
