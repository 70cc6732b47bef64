import type { Instant } from '@safi/core/calendar';
import { TEST_NOW } from '@safi/core/testing';

import { createConnectivityState, type ConnectivityState } from '@/services/connectivity';
import type { DeviceServices } from '@/services/deviceServices';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeBankCapture, type FakeBankCapture } from './fakeBankCapture';
import { createFakeBarcodeScanner, type FakeBarcodeScanner } from './fakeBarcodeScanner';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeDatePicker, type FakeDatePicker } from './fakeDatePicker';
import { createFakeDeviceInfo, type FakeDeviceInfoOptions } from './fakeDeviceInfo';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeIncomingShares, type FakeIncomingShares } from './fakeIncomingShares';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeMediaStore, type FakeMediaStore } from './fakeMediaStore';
import { createFakePhotos, type FakePhotos } from './fakePhotos';
import { createFakePushService, type FakePushService } from './fakePushService';
import { createFakeQuickActions, type FakeQuickActions } from './fakeQuickActions';
import {
  createFakeAnalytics,
  createFakeHaptics,
  createFakeScreenPrivacy,
  createFakeSystemUi,
  type FakeAnalytics,
  type FakeHaptics,
  type FakeScreenPrivacy,
  type FakeSystemUi,
} from './fakeRecorders';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeSocialSignIn, type FakeSocialSignIn } from './fakeSocialSignIn';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './fakeSpeechRecognizer';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeWidgets, type FakeWidgets } from './fakeWidgets';

export interface FakeDeviceOptions extends FakeDeviceInfoOptions {
  now?: Instant;
  isOnline?: boolean;
}

/** Each member implements its interface and adds the controls and recordings that tests use. */
export interface FakeDeviceServices extends DeviceServices {
  analytics: FakeAnalytics;
  appLifecycle: FakeAppLifecycle;
  bankCapture: FakeBankCapture;
  barcodeScanner: FakeBarcodeScanner;
  billing: FakeBilling;
  biometrics: FakeBiometrics;
  clock: FakeClock;
  connectivity: ConnectivityState;
  datePicker: FakeDatePicker;
  files: FakeFiles;
  haptics: FakeHaptics;
  incomingShares: FakeIncomingShares;
  links: FakeLinks;
  location: FakeLocation;
  mediaStore: FakeMediaStore;
  photos: FakePhotos;
  push: FakePushService;
  quickActions: FakeQuickActions;
  screenPrivacy: FakeScreenPrivacy;
  socialSignIn: FakeSocialSignIn;
  speech: FakeSpeechRecognizer;
  storage: FakeStorage;
  systemUi: FakeSystemUi;
  widgets: FakeWidgets;
}

/** By default: an online iPhone in Cairo, in English, with its clock stopped at `TEST_NOW`. */
export function createFakeDeviceServices(options: FakeDeviceOptions = {}): FakeDeviceServices {
  const deviceInfo = createFakeDeviceInfo(options);
  const clock = createFakeClock(() => options.now ?? TEST_NOW);
  const files = createFakeFiles();
  const links = createFakeLinks();
  const connectivity = createConnectivityState();
  connectivity.setOnline(options.isOnline ?? true);
  return {
    analytics: createFakeAnalytics(),
    appLifecycle: createFakeAppLifecycle(),
    bankCapture: createFakeBankCapture(deviceInfo.platform, clock),
    barcodeScanner: createFakeBarcodeScanner(),
    billing: createFakeBilling(deviceInfo),
    biometrics: createFakeBiometrics(),
    clipboard: createFakeClipboard(),
    clock,
    connectivity,
    datePicker: createFakeDatePicker(),
    deviceInfo,
    files,
    haptics: createFakeHaptics(),
    idGenerator: { createId: () => crypto.randomUUID() },
    incomingShares: createFakeIncomingShares(),
    links,
    location: createFakeLocation(),
    mediaStore: createFakeMediaStore(),
    photos: createFakePhotos(),
    push: createFakePushService(),
    quickActions: createFakeQuickActions(links),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStorage: createFakeSecureStorage(createFakeStorage()),
    socialSignIn: createFakeSocialSignIn(deviceInfo.platform),
    speech: createFakeSpeechRecognizer(),
    storage: createFakeStorage(),
    systemUi: createFakeSystemUi(),
    widgets: createFakeWidgets(),
  };
}
