import type { Instant } from '@safi/core/calendar';
import { getBalanceChange, isCreditWallet, sumBalanceChanges } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

import { getMoneyValuation, getWalletValuation, type Cutoff, type Valuation } from '../valuation';

const listOwnTransfers = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(({ counterpartWalletId }) => counterpartWalletId !== undefined),
);

/** Returns what is left of the money that was moved into the wallet from the user's other wallets. */
function sumMovedMoney(data: AccountData, wallet: Wallet, endAt: Instant): number {
  if (isCreditWallet(data, wallet)) return 0;
  const transfers = data.transactions.flatMap((partition) => listOwnTransfers(partition));
  const movedMinor = sumBy(transfers, (transfer) =>
    transfer.occurredAt <= endAt ? getBalanceChange(transfer, wallet.id) : 0,
  );
  return Math.max(0, Math.min(movedMinor, sumBalanceChanges(data, wallet.id, { startAt: -Infinity, endAt })));
}

/**
 * Returns what `wallet` adds to a total. With an unknown balance that is only the money moved into it, so that a transfer
 * between own wallets changes no total.
 */
export function getCountedValuation(data: AccountData, wallet: Wallet, cutoff: Cutoff): Valuation {
  const valuation = getWalletValuation(data, wallet, cutoff);
  if (!valuation.isBalanceUnknown) return valuation;
  const money = { amountMinor: sumMovedMoney(data, wallet, cutoff.instant), currency: wallet.currency };
  return getMoneyValuation(data, money, cutoff.date);
}
