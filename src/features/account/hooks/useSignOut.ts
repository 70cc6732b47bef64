import { countLocalOnlyCaptures } from '@safi/core/records';

import { requestConfirmation } from '@/components';
import { createErrorReporter } from '@/diagnostics';
import { useTranslation, type Translator } from '@/i18n';
import { rejectAfterTimeout } from '@/services/rejectAfterTimeout';
import { useServices } from '@/services/services';
import { useSession } from '@/session';
import { getIntakeTokenKey } from '@/session/intakeTokenKey';
import { useRecordStore } from '@/storage';
import { useSyncNow } from '@/sync';

/** On a stalled network a request takes much longer than the user should wait. */
const REQUEST_TIMEOUT_MS = 5000;

/** What exists only on this phone, and is lost by signing out. */
interface UnsavedCounts {
  changeCount: number;
  unconfirmedTextCount: number;
}

function confirmSignOut(
  t: Translator,
  { changeCount, unconfirmedTextCount }: UnsavedCounts,
  hasIntakeToken: boolean,
): Promise<boolean> {
  const paragraphs = [
    t(changeCount > 0 ? 'account.signOut.unsyncedMessage' : 'account.signOut.message'),
    unconfirmedTextCount > 0 && t('account.signOut.unconfirmedTexts', { count: unconfirmedTextCount }),
    hasIntakeToken && t('account.signOut.automation'),
  ];
  const isDestructive = changeCount + unconfirmedTextCount > 0;
  return requestConfirmation({
    title: changeCount > 0 ? t('account.signOut.unsyncedTitle', { count: changeCount }) : t('account.signOut.title'),
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: t(isDestructive ? 'account.signOut.discard' : 'account.signOut.action'),
    cancelLabel: isDestructive ? t('account.signOut.stay') : undefined,
    isDestructive,
  });
}

/** Returns the function that uploads the outbox, asks the user, signs out and removes the records from the phone. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const { bankCapture, secureStorage, serverFunctions } = useServices();
  const store = useRecordStore();
  const syncNow = useSyncNow();
  const { userId, deviceId } = store;

  /** A text in the native queue is not backed up either. A queue that cannot be listed must not block sign-out. */
  async function countUnsaved(): Promise<UnsavedCounts> {
    const entryIds = await bankCapture.queue.listEntryIds(userId).catch(createErrorReporter('listQueueEntryIds', []));
    const { unsyncedCount, personalData } = store.state.getState();
    return {
      changeCount: unsyncedCount + entryIds.length,
      unconfirmedTextCount: personalData ? countLocalOnlyCaptures(personalData) : 0,
    };
  }

  async function uploadOutbox(): Promise<void> {
    if (store.state.getState().unsyncedCount > 0) await rejectAfterTimeout(syncNow(), REQUEST_TIMEOUT_MS);
  }

  async function releaseDevice(): Promise<void> {
    if (store.state.getState().personalData?.entitlement?.activeDeviceId !== deviceId) return;
    await rejectAfterTimeout(serverFunctions.callFunction('releaseDevice', { deviceId }), REQUEST_TIMEOUT_MS);
  }

  return async () => {
    await uploadOutbox().catch(createErrorReporter('uploadOutbox'));
    const disclosed = await countUnsaved();
    const token = await secureStorage.getItem(getIntakeTokenKey(userId)).catch(createErrorReporter('readIntakeToken'));
    if (!(await confirmSignOut(t, disclosed, Boolean(token)))) return;

    await store.closeStore();
    await releaseDevice().catch(createErrorReporter('releaseDevice'));
    // A bank text can arrive while the dialog is open. The records then stay until the user's next sign-in.
    const { changeCount, unconfirmedTextCount } = await countUnsaved();
    const hasUndisclosedChanges =
      changeCount > disclosed.changeCount || unconfirmedTextCount > disclosed.unconfirmedTextCount;
    await endSession(hasUndisclosedChanges ? 'session' : 'records');
  };
}
