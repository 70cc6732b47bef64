import { checkBalance, type BalanceCheck } from '@safi/core/capture';
import type { Wallet } from '@safi/core/records';
import { useMemo } from 'react';

import { useAccountData } from '@/storage';

/** Undefined for an archived wallet, in a shared ledger, and when no bank text states the wallet's balance. */
export function useBalanceCheck(wallet: Wallet): BalanceCheck | undefined {
  const data = useAccountData();
  return useMemo(
    () => (wallet.archived || data.ledger.isShared ? undefined : checkBalance(data, wallet)),
    [data, wallet],
  );
}
