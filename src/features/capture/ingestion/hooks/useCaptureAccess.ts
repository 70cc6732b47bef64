import type { BankCapture } from '@/services/bankCapture';
import type { PermissionStatus } from '@/services/permission';
import { createAccountStore } from '@/session';

export interface CaptureAccess {
  isLoaded: boolean;
  /** Undefined where the phone cannot read texts. */
  smsPermission?: PermissionStatus;
  hasNotificationAccess?: boolean;
  /** The access is granted, but the system does not deliver notifications. */
  isListenerUnbound?: boolean;
}

export const useCaptureAccess = createAccountStore<CaptureAccess>(() => ({ isLoaded: false }));

/** Call it after a prompt and on each return to the foreground: the system reports no change. */
export async function refreshCaptureAccess({ sms, notificationAccess }: BankCapture): Promise<void> {
  const [smsPermission, hasNotificationAccess] = await Promise.all([
    sms?.getPermission(),
    notificationAccess?.isGranted(),
  ]);
  useCaptureAccess.setState({ isLoaded: true, smsPermission, hasNotificationAccess });
}

/** Can take seconds when the listener is unbound. */
export async function connectNotificationListener({ notificationAccess }: BankCapture): Promise<void> {
  if (!notificationAccess) return;
  const isListenerUnbound = (await notificationAccess.isGranted()) && !(await notificationAccess.connectListener());
  useCaptureAccess.setState({ isListenerUnbound });
}
