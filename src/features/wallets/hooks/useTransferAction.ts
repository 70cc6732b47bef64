import { getWalletBalance, isCreditWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';

import type { Action } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';

/** Opens a transfer out of the wallet, or into it while its balance is negative. */
export function useTransferAction(wallet: Wallet): Omit<Action, 'icon'> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const balanceMinor = getWalletBalance(data, wallet);
  const isNegative = balanceMinor === undefined ? isCreditWallet(data, wallet) : balanceMinor < 0;
  const side = isNegative ? { destinationWalletId: wallet.id } : { walletId: wallet.id };
  return {
    label: t(isNegative && wallet.type === 'card' ? 'wallets.detail.repay' : 'wallets.detail.transfer'),
    onPress: () => navigation.push('TransactionForm', { type: 'transfer', ...side }),
  };
}
