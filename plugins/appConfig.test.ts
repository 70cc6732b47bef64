import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { COLORS } from '../src/theme/tokens';

const SETTINGS = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'example',
  FIREBASE_APP_ID: 'app-id',
  GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  IOS_BUNDLE_IDENTIFIER: 'com.example.safi',
  ANDROID_PACKAGE: '',
};

/** Runs every config plugin in memory, as `expo prebuild` does on disk. */
function introspectConfig() {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, cliArguments, {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, ...SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;

test('raises the AsyncStorage size limit on Android to 256 MB', () => {
  const expectedProperty = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

  expect(android.gradleProperties).toContainEqual(expectedProperty);
});

test('disables Android auto-backup', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('adopts the scene life cycle on iOS', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('requests no remote push entitlement', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test.each(['en', 'ar'])('localizes every iOS permission text in %s', (language) => {
  const permissionKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // expo-dev-client adds this key to debug builds only.
  const releaseKeys = permissionKeys.filter((key) => key !== 'NSLocalNetworkUsageDescription');
  const localizedKeys = Object.keys(jest.requireActual(`./locales/${language}.json`).ios);

  expect(localizedKeys).toEqual(expect.arrayContaining(releaseKeys));
});

test('gives the splash screen the background colours of the theme', () => {
  const [, splashOptions] = config.plugins.find(([pluginName]: string[]) => pluginName === 'expo-splash-screen');

  expect(splashOptions).toMatchObject({
    backgroundColor: COLORS.light.background,
    dark: { backgroundColor: COLORS.dark.background },
  });
});

test('registers the reversed Google client id as a URL scheme', () => {
  const expectedUrlType = { CFBundleURLSchemes: ['com.googleusercontent.apps.123-abc'] };

  expect(ios.infoPlist.CFBundleURLTypes).toContainEqual(expectedUrlType);
});

test('reads the Firebase settings from the environment', () => {
  expect(config.extra.firebase).toMatchObject({
    apiKey: 'api-key',
    projectId: 'example',
    appId: 'app-id',
  });
});

test('reads the bundle identifier from the environment', () => {
  expect(config.ios.bundleIdentifier).toBe('com.example.safi');
});

test('uses the default for an empty setting', () => {
  expect(config.android.package).toBe('app.safi.mobile');
});
