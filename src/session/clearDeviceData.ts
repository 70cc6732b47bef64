import { reportRejections } from '@/diagnostics';
import { clearLocalValues } from '@/preferences/localValue';
import { usePreferences } from '@/preferences/preferences';
import type { DeviceServices } from '@/services/deviceServices';
import { buildSignedOutSnapshot } from '@/services/widgetMessages';
import { eraseStoredAccount } from '@/storage/eraseStoredAccount';
import { resetAccountStores } from './accountStores';
import type { Cleanup } from './cachedSession';
import { queueTokenRevocation } from './intakeTokenRevocation';
import { NEXT_USER_ID } from './nextUserId';

/** Must be idempotent: an interrupted cleanup runs again at the next start. */
type CleanupStep = (services: DeviceServices, userId: string) => Promise<unknown> | void;

const SESSION_STEPS: CleanupStep[] = [
  queueTokenRevocation,
  ({ bankCapture }) => bankCapture.deleteSettings(),
  ({ storage }) => clearLocalValues(storage, NEXT_USER_ID),
  ({ push }) => push.clearNotifications(),
  ({ files }) => files.deleteTemporaryFiles(),
  ({ widgets }) => widgets.publishSnapshot(buildSignedOutSnapshot(usePreferences.getState())),
];

const RECORD_STEPS: CleanupStep[] = [
  ({ storage }, userId) => eraseStoredAccount(storage, userId),
  ({ storage }, userId) => clearLocalValues(storage, userId),
  ({ photos }) => photos.deleteAllPhotos(),
  ({ bankCapture }, userId) => bankCapture.queue.deleteQueue(userId),
];

const ACCOUNT_STEPS: CleanupStep[] = [({ mediaStore }, userId) => mediaStore.deleteDirectory(userId)];

const STEPS_BY_SCOPE: Record<Cleanup['scope'], CleanupStep[]> = {
  session: SESSION_STEPS,
  records: [...SESSION_STEPS, ...RECORD_STEPS],
  account: [...SESSION_STEPS, ...RECORD_STEPS, ...ACCOUNT_STEPS],
};

/** Removes an account from the phone. Every step runs even if another fails. Resolves to true when all succeed. */
export async function clearDeviceData(services: DeviceServices, { userId, scope }: Cleanup): Promise<boolean> {
  resetAccountStores();
  const steps = STEPS_BY_SCOPE[scope].map(async (runStep) => runStep(services, userId));
  return reportRejections('clearDeviceData', steps);
}
