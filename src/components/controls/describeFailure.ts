import type { Translator } from '@/i18n';
import { StorageWriteError } from '@/services/keyValueStorage';

/** Returns the message for an action that failed with `error`. */
export function describeFailure(t: Translator, error: unknown): string {
  return t(error instanceof StorageWriteError ? 'account.diskFull.message' : 'common.errors.actionFailed');
}
