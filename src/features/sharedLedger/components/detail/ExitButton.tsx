import { EARLIEST_SHARING_INSTANT, planStopSharing } from '@safi/core/account';
import { isLedgerOwner } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { hasOwnProjections } from '@safi/core/transactions';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { Button, requestConfirmation, showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { useSyncNow } from '@/sync';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useJoinedLedgerNames } from '../../hooks/useJoinedLedgerNames';
import { requestWithdrawal } from '../../household/requestWithdrawal';

/** The owner deletes the ledger, and a member leaves it. */
export function ExitButton({ data }: { data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { serverFunctions } = useServices();
  const store = useRecordStore();
  const { removeName } = useJoinedLedgerNames();
  const syncNow = useSyncNow();
  const showError = useErrorToast();
  const { id: ledgerId, name } = data.ledger;
  const kind = isLedgerOwner(data) ? 'delete' : 'leave';

  /** Resolves to false when the user dismisses the question. */
  async function offerWithdrawal(): Promise<boolean> {
    const withdrawsPast = hasOwnProjections(data) && (await requestWithdrawal(t, t('household.stop.leaving')));
    if (withdrawsPast)
      await store.commitPersonalChanges((personal) => planStopSharing(personal, ledgerId, EARLIEST_SHARING_INSTANT));
    return withdrawsPast !== undefined;
  }

  /** Leaving erases the queued transactions, so it uploads them first, and asks about any that remain. */
  async function confirmUpload(): Promise<boolean> {
    if (store.hasUnsyncedRecords(ledgerId)) await syncNow();
    if (!store.hasUnsyncedRecords(ledgerId)) return true;
    return confirmExit(t('sharedLedger.leave.unsynced'));
  }

  function confirmExit(message: string): Promise<boolean> {
    const title = t(`sharedLedger.${kind}.title`, { name });
    return requestConfirmation({
      title,
      message,
      confirmLabel: t(`sharedLedger.${kind}.confirm`),
      isDestructive: true,
    });
  }

  async function exitLedger(): Promise<void> {
    if (!(await confirmExit(t(`sharedLedger.${kind}.message`)))) return;
    if (kind === 'leave' && !((await offerWithdrawal()) && (await confirmUpload()))) return;
    await serverFunctions.callFunction(kind === 'delete' ? 'deleteLedger' : 'leaveLedger', { ledgerId });
    await removeName(ledgerId);
    if (navigation.isFocused()) navigation.goBack();
    await store.eraseLedger(ledgerId);
    showToast({ message: t(`sharedLedger.${kind}.done`, { name }) });
  }

  return (
    <Button
      variant="danger"
      icon={kind === 'delete' ? Trash2 : LogOut}
      label={t(`sharedLedger.${kind}.action`)}
      onPress={() => exitLedger().catch(showError)}
      className="mt-2"
    />
  );
}
