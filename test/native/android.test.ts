import { AndroidConfig } from 'expo/config-plugins';

import { getProjectPath, readProjectFile, runExpo } from './nativeProject';

const SMS_PERMISSIONS = ['android.permission.READ_SMS', 'android.permission.RECEIVE_SMS'];
const MODULE_DIRECTORY = 'modules/bank-capture/android/src/main';

function readManifest(directory = 'android/app/src/main') {
  return AndroidConfig.Manifest.readAndroidManifestAsync(getProjectPath(directory, 'AndroidManifest.xml'));
}

function listSmsPermissions(manifest: AndroidConfig.Manifest.AndroidManifest) {
  const permissions = (manifest.manifest['uses-permission'] ?? []).filter(({ $ }) => $['tools:node'] !== 'remove');
  return permissions.map(({ $ }) => $['android:name']).filter((name) => name.endsWith('_SMS'));
}

test('requests no SMS permission beyond reading and receiving', async () => {
  expect(listSmsPermissions(await readManifest())).toEqual(SMS_PERMISSIONS);
});

test('removes the precise location permission that expo-location declares', async () => {
  expect((await readManifest()).manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'tools:node': 'remove' },
  });
});

test('ANDROID_SMS_PERMISSIONS=false removes the permissions and tells the app', async () => {
  const config = JSON.parse(
    runExpo('cli', ['config', '--type', 'introspect', '--json'], { ANDROID_SMS_PERMISSIONS: 'false' }),
  );
  const manifests = [config._internal.modResults.android.manifest, await readManifest(MODULE_DIRECTORY)];

  expect(manifests.flatMap(listSmsPermissions)).toEqual([]);
  expect(config.extra.capture.hasSmsPermissions).toBe(false);
});

describe.each([
  ['receiver', 'BROADCAST_SMS', 'android.provider.Telephony.SMS_RECEIVED'],
  ['service', 'BIND_NOTIFICATION_LISTENER_SERVICE', 'android.service.notification.NotificationListenerService'],
] as const)("the capture module's %s", (componentType, permission, action) => {
  async function readComponent() {
    return (await readManifest(MODULE_DIRECTORY)).manifest.application![0]![componentType]![0]!;
  }

  test(`handles its action only for a caller with ${permission}`, async () => {
    expect(await readComponent()).toMatchObject({
      $: { 'android:permission': `android.permission.${permission}` },
      'intent-filter': [{ action: [{ $: { 'android:name': action } }] }],
    });
  });

  test('names a class that exists', async () => {
    const nameParts = (await readComponent()).$['android:name'].split('.');

    expect(readProjectFile(`${MODULE_DIRECTORY}/java/${nameParts.join('/')}.kt`)).toContain(
      `class ${nameParts.at(-1)} `,
    );
  });
});

test('accepts shared texts and statements', async () => {
  const intentFilters = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest())['intent-filter'];
  const shareFilter = intentFilters?.find(
    ({ action }) => action?.[0]?.$['android:name'] === 'android.intent.action.SEND',
  );

  expect(shareFilter?.data?.map(({ $ }) => $['android:mimeType'])).toEqual(
    expect.arrayContaining(['text/plain', 'text/csv', 'application/pdf']),
  );
});

test('declares the icon that the banner reads', async () => {
  const metadata = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest())['meta-data'];

  expect(metadata?.map(({ $ }) => $['android:name'])).toContain('expo.modules.notifications.default_notification_icon');
});

test('discards a restored intent before any library reads it', async () => {
  const { contents } = await AndroidConfig.Paths.getMainActivityAsync(getProjectPath());

  expect(contents).toMatch(/intent = android\.content\.Intent\.makeMainActivity.+super\.onCreate/s);
});
