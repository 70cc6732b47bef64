import {
  EARLIEST_SHARING_INSTANT,
  getWalletSharing,
  planWalletSharing,
  planWithdrawWallet,
  type WalletSharing,
} from '@safi/core/account';
import type { Wallet } from '@safi/core/records';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { usePersonalAccountData } from '@/storage';
import { requestWithdrawal } from './requestWithdrawal';

interface WalletSharingState {
  sharing: WalletSharing;
  /** Resolves to false when the user dismisses the question about the past. */
  saveSharing: (sharing: WalletSharing) => Promise<boolean>;
  /** Defined after sharing has stopped with its past kept. */
  withdrawPast?: () => Promise<void>;
}

export function useWalletSharing(sharedLedgerId: string, { id: walletId, name }: Wallet): WalletSharingState {
  const { t } = useTranslation();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit('personal');
  const key = { sharedLedgerId, walletId };
  const personalData = usePersonalAccountData();
  const sharing = getWalletSharing(personalData, key);
  const hasKeptPast = sharing.startDate === undefined && planWithdrawWallet(personalData, key).length > 0;

  async function saveSharing(next: WalletSharing): Promise<boolean> {
    const isStopping = (sharing.sharesSpending && !next.sharesSpending) || (sharing.sharesIncome && !next.sharesIncome);
    const withdrawsPast = isStopping && (await requestWithdrawal(t, t('household.stop.message', { name })));
    if (withdrawsPast === undefined) return false;
    const stopAt = withdrawsPast ? EARLIEST_SHARING_INSTANT : clock.getNow();
    await commitWithUndo((data) => planWalletSharing(data, key, next, stopAt), t('household.sheet.saved', { name }));
    return true;
  }

  function withdrawPast(): Promise<void> {
    return commitWithUndo((data) => planWithdrawWallet(data, key), t('household.sheet.saved', { name }));
  }

  return { sharing, saveSharing, withdrawPast: hasKeptPast ? withdrawPast : undefined };
}
