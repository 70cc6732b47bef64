import type { Wallet } from '@safi/core/records';
import {
  countsProHoldings,
  getCountedValuation,
  getCurrentCutoff,
  getWalletValuation,
  isProWallet,
  type Valuation,
} from '@safi/core/wallets';

import { useClockValue, useToday } from '@/session';
import { useAccountData } from '@/storage';

interface WalletValuation extends Valuation {
  /** The free plan leaves the wallet out of net worth. */
  isLocked: boolean;
  /** What totals count for a wallet whose balance is unknown. */
  movedMinor?: number;
}

export function useWalletValuation(wallet: Wallet): WalletValuation {
  const data = useAccountData();
  const today = useToday();
  const isLocked = useClockValue((now) => isProWallet(data, wallet) && !countsProHoldings(data, now));
  const cutoff = getCurrentCutoff(today);
  const valuation = getWalletValuation(data, wallet, cutoff);
  const movedMinor = valuation.isBalanceUnknown ? getCountedValuation(data, wallet, cutoff).amountMinor : undefined;
  return { ...valuation, isLocked, movedMinor };
}
