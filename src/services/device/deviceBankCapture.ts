import { requireNativeModule, type NativeModule, type PermissionResponse } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { BankCapture, CaptureQueue, NotificationAccess, SmsInbox } from '../bankCapture';
import { createPermissionControl } from './permissionControl';

/** The functions that only the Kotlin module has. */
interface AndroidFunctions {
  getSmsPermission: () => Promise<PermissionResponse>;
  requestSmsPermission: () => Promise<PermissionResponse>;
  readInboxPage: SmsInbox['readPage'];
  readRcsPage: SmsInbox['readRcsPage'];
  connectNotificationListener: NotificationAccess['connectListener'];
  hasNotificationAccess: NotificationAccess['isGranted'];
  openNotificationAccessSettings: NotificationAccess['openSettings'];
  listInstalledApps: NotificationAccess['listInstalledApps'];
}

/** The module in modules/bank-capture. */
interface BankCaptureModule
  extends InstanceType<typeof NativeModule<{ onArrival: () => void }>>, CaptureQueue, AndroidFunctions {
  saveSettings: (json: string) => Promise<void>;
  deleteSettings: () => Promise<void>;
}

const buildOptionsSchema = z
  .object({ hasSmsPermissions: z.boolean(), shortcutUrl: z.url().optional().catch(undefined) })
  .default({ hasSmsPermissions: true });

export function createDeviceBankCapture(): BankCapture {
  const nativeModule = requireNativeModule<BankCaptureModule>('BankCapture');
  const { hasSmsPermissions, shortcutUrl } = buildOptionsSchema.parse(Constants.expoConfig?.extra?.capture);

  const bankCapture: BankCapture = {
    queue: nativeModule,
    saveSettings: (settings) => nativeModule.saveSettings(JSON.stringify(settings)),
    deleteSettings: nativeModule.deleteSettings,
    subscribeToArrivals: (listener) => {
      const subscription = nativeModule.addListener('onArrival', () => listener());
      return () => subscription.remove();
    },
  };
  if (Platform.OS !== 'android') return { ...bankCapture, shortcutUrl };

  const sms = {
    ...createPermissionControl(nativeModule.getSmsPermission, nativeModule.requestSmsPermission),
    readPage: nativeModule.readInboxPage,
    readRcsPage: nativeModule.readRcsPage,
  };
  const notificationAccess = {
    isGranted: nativeModule.hasNotificationAccess,
    connectListener: nativeModule.connectNotificationListener,
    openSettings: nativeModule.openNotificationAccessSettings,
    listInstalledApps: nativeModule.listInstalledApps,
  };
  return { ...bankCapture, sms: hasSmsPermissions ? sms : undefined, notificationAccess };
}
