import { requestConfirmation } from '../../../components';
import { useTranslation, type Translator } from '../../../i18n';
import { useSession } from '../../../session';
import { useRecordStore } from '../../../storage';
import { useSyncNow } from '../../../sync';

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
  const store = useRecordStore();
  const syncNow = useSyncNow();

  return async () => {
    if (store.state.getState().unsyncedCount > 0) await waitWithTimeout(syncNow(), UPLOAD_TIMEOUT_MS);
    const disclosedCount = store.state.getState().unsyncedCount;
    if (!(await confirmSignOut(t, disclosedCount))) return;

    await store.close();
    // A bank text can be filed while the dialog is open. The records then stay until the user's next sign-in.
    const hasUndisclosedChanges = store.state.getState().unsyncedCount > disclosedCount;
    await endSession(hasUndisclosedChanges ? 'session' : 'records');
  };
}
