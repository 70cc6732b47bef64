import type { Translator } from '@/i18n';
import { InactiveDeviceError } from '@/services/inactiveDeviceError';
import { StorageWriteError } from '@/services/keyValueStorage';

/** Returns the message for an action that failed with `error`. */
export function describeFailure(t: Translator, error: unknown): string {
  if (error instanceof InactiveDeviceError) return t(`account.replaced.notSaved.${error.reason}`);
  return t(error instanceof StorageWriteError ? 'account.diskFull.message' : 'common.errors.actionFailed');
}
