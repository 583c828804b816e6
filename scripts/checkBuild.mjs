// Checks the release build as far as is possible without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'assets', 'package.json', 'plugins'];
const MAX_BUNDLE_MEGABYTES = 6;
const EXPO_CLI = path.resolve('node_modules/.bin/expo');

const releaseEnvironment = {
  ...process.env,
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  NODE_ENV: 'production',
  API_URL: 'https://api.example.com',
  SUPPORT_EMAIL: 'support@example.com',
};

function runExpo(expoArguments) {
  execFileSync(EXPO_CLI, expoArguments, {
    env: releaseEnvironment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkInsecureApiUrlIsRefused() {
  const { status, stderr } = spawnSync(EXPO_CLI, ['config'], {
    env: { ...releaseEnvironment, API_URL: 'http://api.example.com' },
    encoding: 'utf8',
  });
  assert.notEqual(status, 0, 'The release configuration accepted an http:// API_URL.');
  assert.match(stderr, /API_URL must be an https/);
  console.log('config: an http:// API_URL is refused');
}

function checkHermesBundle(platform, outputDirectory) {
  runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory]);

  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert.ok(bundleName, `The ${platform} export has no Hermes bundle.`);
  const bundlePath = path.join(bundleDirectory, bundleName);

  const { sources, sourcesContent } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert.ok(sources.includes('/src/App.tsx'), 'Source map paths are not relative to the project.');
  const developmentSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code.`);

  // NativeWind emits an empty style sheet without an error when Tailwind finds no source file.
  const styleSheet = sourcesContent[sources.findIndex((source) => source.includes('/.cache/'))];
  assert.match(styleSheet, /bg-accent/, `The ${platform} bundle has no NativeWind styles.`);

  const sizeMegabytes = statSync(bundlePath).size / 2 ** 20;
  assert.ok(
    sizeMegabytes <= MAX_BUNDLE_MEGABYTES,
    `The ${platform} bundle is ${sizeMegabytes} MB, over the limit of ${MAX_BUNDLE_MEGABYTES} MB.`,
  );
  console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB of Hermes bytecode, nothing from dev/`);
}

function checkPrebuild(projectDirectory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', projectDirectory, '--no-install']);

  const readProjectFile = (name) => readFileSync(path.join(projectDirectory, name), 'utf8');
  const infoPlist = readProjectFile('ios/Marquee/Info.plist');
  assert.match(infoPlist, /NSPhotoLibraryUsageDescription/);
  assert.match(infoPlist, /BGTaskSchedulerPermittedIdentifiers/);
  assert.doesNotMatch(infoPlist, /NS(Camera|Microphone)UsageDescription/);

  const androidManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.match(androidManifest, /scheme="marquee"/);
  assert.match(androidManifest, /allowBackup="false"/);
  assert.doesNotMatch(androidManifest, /usesCleartextTraffic="true"/);
  assert.match(readProjectFile('android/gradle.properties'), /@notifee\/react-native/);
  console.log('prebuild: generated the iOS and Android projects');
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'marquee-build-'));
try {
  checkInsecureApiUrlIsRefused();
  checkHermesBundle('ios', path.join(temporaryDirectory, 'ios'));
  checkHermesBundle('android', path.join(temporaryDirectory, 'android'));
  checkPrebuild(path.join(temporaryDirectory, 'project'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
