import { requestConfirmation } from '@/components';
import { createErrorReporter } from '@/diagnostics';
import { useTranslation, type Translator } from '@/i18n';
import { useServices } from '@/services/services';
import { useSession } from '@/session';
import { useRecordStore } from '@/storage';
import { useSyncNow } from '@/sync';

/** On a stalled network a sync takes much longer than the user should wait for a dialog. */
const UPLOAD_TIMEOUT_MS = 5000;

function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.then(resolve).finally(() => clearTimeout(timer));
  });
}

function confirmSignOut(t: Translator, unsyncedCount: number): Promise<boolean> {
  if (unsyncedCount === 0) {
    return requestConfirmation({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
  }
  return requestConfirmation({
    title: t('account.signOut.unsyncedTitle', { count: unsyncedCount }),
    message: t('account.signOut.unsyncedMessage'),
    confirmLabel: t('account.signOut.discard'),
    cancelLabel: t('account.signOut.stay'),
    isDestructive: true,
  });
}

/** Returns the function that uploads the outbox, asks the user, signs out and removes the records from the phone. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const { queue } = useServices().bankCapture;
  const store = useRecordStore();
  const syncNow = useSyncNow();

  /** A text in the native queue is not backed up either. A queue that cannot be listed must not block sign-out. */
  async function countUnsavedChanges(): Promise<number> {
    const entryIds = await queue.listEntryIds(store.userId).catch(createErrorReporter('listQueueEntryIds', []));
    return store.state.getState().unsyncedCount + entryIds.length;
  }

  return async () => {
    if (store.state.getState().unsyncedCount > 0) await waitWithTimeout(syncNow(), UPLOAD_TIMEOUT_MS);
    const disclosedCount = await countUnsavedChanges();
    if (!(await confirmSignOut(t, disclosedCount))) return;

    await store.closeStore();
    // A bank text can arrive while the dialog is open. The records then stay until the user's next sign-in.
    const hasUndisclosedChanges = (await countUnsavedChanges()) > disclosedCount;
    await endSession(hasUndisclosedChanges ? 'session' : 'records');
  };
}
