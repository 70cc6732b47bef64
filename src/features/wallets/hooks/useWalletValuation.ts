import type { Wallet } from '@safi/core/records';
import {
  countsProHoldings,
  getCurrentCutoff,
  getWalletValuation,
  isProWallet,
  type Valuation,
} from '@safi/core/wallets';

import { useClockValue, useToday } from '@/session';
import { useAccountData } from '@/storage';

/** `isLocked`: the free plan leaves the wallet out of net worth. */
export function useWalletValuation(wallet: Wallet): Valuation & { isLocked: boolean } {
  const data = useAccountData();
  const today = useToday();
  const isLocked = useClockValue((now) => isProWallet(data, wallet) && !countsProHoldings(data, now));
  return { ...getWalletValuation(data, wallet, getCurrentCutoff(today)), isLocked };
}
