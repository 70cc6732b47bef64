import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { persistErrorLog } from '@/diagnostics';
import type { DeviceServices } from '../deviceServices';
import { deviceAppLifecycle } from './deviceAppLifecycle';
import { createDeviceBankCapture } from './deviceBankCapture';
import { deviceBarcodeScanner } from './deviceBarcodeScanner';
import { createDeviceBilling } from './deviceBilling';
import { deviceBiometrics } from './deviceBiometrics';
import { deviceClipboard } from './deviceClipboard';
import { createDeviceConnectivity } from './deviceConnectivity';
import { deviceDatePicker } from './deviceDatePicker';
import { deviceFiles } from './deviceFiles';
import { deviceHaptics } from './deviceHaptics';
import { deviceIncomingShares } from './deviceIncomingShares';
import { deviceLinks } from './deviceLinks';
import { deviceLocation } from './deviceLocation';
import { deviceMediaStore } from './deviceMediaStore';
import { devicePhotos } from './devicePhotos';
import { createDevicePushService } from './devicePushService';
import { deviceScreenPrivacy } from './deviceScreenPrivacy';
import { deviceSecureStorage } from './deviceSecureStorage';
import { deviceSocialSignIn } from './deviceSocialSignIn';
import { createDeviceSpeechRecognizer } from './deviceSpeechRecognizer';
import { createDeviceSystemUi } from './deviceSystemUi';
import { getLauncherModule } from './launcherModule';
import { createLocalAnalytics } from './localAnalytics';
import { nativeDeviceInfo } from './nativeDeviceInfo';
import { reportUncaughtErrors } from './reportUncaughtErrors';
import { androidWidgets } from './widgets/androidWidgets';
import { iosWidgets } from './widgets/iosWidgets';

/** Call it once, before the first render: it holds the splash screen and registers process-wide listeners. */
export function createDeviceServices(): DeviceServices {
  reportUncaughtErrors(persistErrorLog(AsyncStorage));
  return {
    analytics: createLocalAnalytics(AsyncStorage),
    appLifecycle: deviceAppLifecycle,
    bankCapture: createDeviceBankCapture(),
    barcodeScanner: deviceBarcodeScanner,
    billing: createDeviceBilling(),
    biometrics: deviceBiometrics,
    clipboard: deviceClipboard,
    clock: { getNow: Date.now },
    connectivity: createDeviceConnectivity(),
    datePicker: deviceDatePicker,
    deviceInfo: nativeDeviceInfo,
    files: deviceFiles,
    haptics: deviceHaptics,
    idGenerator: { createId: randomUUID },
    incomingShares: deviceIncomingShares,
    links: deviceLinks,
    location: deviceLocation,
    mediaStore: deviceMediaStore,
    photos: devicePhotos,
    push: createDevicePushService(),
    quickActions: { setActions: (actions) => getLauncherModule().setShortcuts(actions) },
    screenPrivacy: deviceScreenPrivacy,
    secureStorage: deviceSecureStorage,
    socialSignIn: deviceSocialSignIn,
    speech: createDeviceSpeechRecognizer(),
    storage: AsyncStorage,
    systemUi: createDeviceSystemUi(),
    widgets: nativeDeviceInfo.platform === 'ios' ? iosWidgets : androidWidgets,
  };
}
