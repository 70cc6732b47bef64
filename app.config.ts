import type { ExpoConfig } from 'expo/config';

import englishStrings from './plugins/locales/en.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const DEFAULT_APPLICATION_ID = 'app.safi.mobile';
const BRAND_COLOR = '#0066FF';
const LIGHT_BACKGROUND_COLOR = '#F7F4EF';
const DARK_BACKGROUND_COLOR = '#15130F';
const SMS_PERMISSIONS = ['android.permission.READ_SMS', 'android.permission.RECEIVE_SMS'];
/** A bank text, a statement or an export. Apps label CSV inconsistently, and OFX and QIF often as plain bytes. */
const SHARED_MIME_TYPES = [
  'text/plain',
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/pdf',
  'application/x-ofx',
  'application/ofx',
  'application/vnd.intu.qfx',
  'application/qif',
  'application/x-qif',
  'application/zip',
  'application/octet-stream',
  'text/tab-separated-values',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
/** Libraries declare these for unused features. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
/** Apple's names for what the server keeps. docs/privacy.md lists the data. */
const COLLECTED_DATA_TYPES = [
  'CoarseLocation',
  'DeviceID',
  'EmailAddress',
  'EmailsOrTextMessages',
  'Name',
  'OtherFinancialInfo',
  'OtherUserContent',
  'PhotosorVideos',
  'PurchaseHistory',
  'UserID',
];

/** `.env.example` lists the settings. An empty value counts as unset. */
function readSetting(name: string): string | undefined {
  const environment = process.env;
  return environment[name] || undefined;
}

/** Google redirects to the reversed iOS client id. Without one, the iOS app does not offer Google sign-in. */
function getGoogleSignInPlugins(iosClientId: string | undefined): Plugins {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

const googleClientIds = {
  webClientId: readSetting('GOOGLE_WEB_CLIENT_ID'),
  iosClientId: readSetting('GOOGLE_IOS_CLIENT_ID'),
};

const bundleIdentifier = readSetting('IOS_BUNDLE_IDENTIFIER') ?? DEFAULT_APPLICATION_ID;
const appGroupId = `group.${bundleIdentifier}`;
const hasSmsPermissions = readSetting('ANDROID_SMS_PERMISSIONS') !== 'false';

const plugins: Plugins = [
  './plugins/withAndroidWidgets.ts',
  ['./plugins/withAppIntents.ts', { directory: 'app-intents' }],
  ['./plugins/withAsyncStorageSize.ts', { sizeMegabytes: 256 }],
  './plugins/withShareExtensionMetadata.ts',
  './plugins/withoutPushEntitlement.ts',
  './plugins/withoutRestoredIntent.ts',
  '@bacons/apple-targets',
  'expo-apple-authentication',
  // An app built with Xcode 27 does not launch without the scene life cycle. Expo SDK 58 enables it by default.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  'expo-camera',
  'expo-image-picker',
  'expo-local-authentication',
  // The layout direction follows the language chosen in the app, not the phone's.
  ['expo-localization', { supportsRTL: false, supportedLocales: { ios: ['en', 'ar'] } }],
  // expo-location links Core Motion, so App Store Connect refuses a build without NSMotionUsageDescription.
  ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  'expo-secure-store',
  [
    'expo-sharing',
    {
      ios: { enabled: true, appGroupId, activationRule: { supportsText: true, supportsFileWithMaxCount: 1 } },
      android: { enabled: true, singleShareMimeTypes: SHARED_MIME_TYPES },
    },
  ],
  'expo-speech-recognition',
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 120,
      backgroundColor: LIGHT_BACKGROUND_COLOR,
      dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
  ...getGoogleSignInPlugins(googleClientIds.iosClientId),
];

const config: ExpoConfig = {
  name: 'Safi',
  slug: 'safi',
  scheme: 'safi',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { en: './plugins/locales/en.json', ar: './plugins/locales/ar.json' },
  ios: {
    bundleIdentifier,
    appleTeamId: readSetting('APPLE_TEAM_ID'),
    entitlements: { 'com.apple.security.application-groups': [appGroupId] },
    privacyManifests: {
      // The app shares the widget snapshot and incoming shares with its extensions through the App Group's defaults.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishStrings.ios },
  },
  android: {
    package: readSetting('ANDROID_PACKAGE') ?? DEFAULT_APPLICATION_ID,
    // A system backup would upload the ledger to Google Drive and restore this phone's device id on another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: hasSmsPermissions ? SMS_PERMISSIONS : [],
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(hasSmsPermissions ? [] : SMS_PERMISSIONS)],
  },
  plugins,
  extra: {
    eas: { projectId: readSetting('EAS_PROJECT_ID') },
    firebase: {
      apiKey: readSetting('FIREBASE_API_KEY'),
      projectId: readSetting('FIREBASE_PROJECT_ID'),
      appId: readSetting('FIREBASE_APP_ID'),
    },
    google: googleClientIds,
    billing: {
      productIds: { monthly: readSetting('PRO_MONTHLY_PRODUCT_ID'), yearly: readSetting('PRO_YEARLY_PRODUCT_ID') },
      termsUrl: readSetting('TERMS_URL'),
      privacyUrl: readSetting('PRIVACY_POLICY_URL'),
    },
    capture: { hasSmsPermissions, shortcutUrl: readSetting('IOS_SHORTCUT_URL') },
  },
};

export default config;
