import type { MemberSpending } from '@safi/core/account';
import type { Ledger } from '@safi/core/records';

import { requestConfirmation, showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useSyncNow } from '@/sync';
import { useActivateLedger } from './useActivateLedger';
import { useErrorToast } from './useErrorToast';

interface MemberActions {
  showTransactions: () => Promise<void>;
  renameSelf: (displayName: string) => Promise<void>;
  removeMember: () => Promise<void>;
}

export function useMemberActions(ledger: Ledger, member: MemberSpending, name: string): MemberActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { serverFunctions } = useServices();
  const activateLedger = useActivateLedger(ledger);
  const ledgerId = ledger.id;
  const syncNow = useSyncNow();
  const showError = useErrorToast();

  async function showTransactions(): Promise<void> {
    await activateLedger();
    navigation.navigate('TransactionList', { title: name, transactionIds: member.transactionIds });
  }

  async function renameSelf(displayName: string): Promise<void> {
    await serverFunctions.callFunction('renameMember', { ledgerId, displayName });
    await syncNow();
  }

  async function removeMember(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sharedLedger.member.removeTitle', { name }),
      message: t('sharedLedger.member.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await serverFunctions.callFunction('removeMember', { ledgerId, memberId: member.userId });
    await syncNow();
    showToast({ message: t('sharedLedger.member.removed', { name }) });
  }

  return { showTransactions, renameSelf, removeMember: () => removeMember().catch(showError) };
}
