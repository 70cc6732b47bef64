import type { Instant } from '@safi/core/calendar';
import { findObservation, findWallet, getBalanceChange, isCreditWallet, sumBalanceChanges } from '@safi/core/ledger';
import { groupBy, sumBy } from '@safi/core/primitives';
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

/** Keeps the `transfers`, newest first, from the first observation of `otherWallet` on. No total included an earlier one. */
function selectObservedTransfers(
  data: AccountData,
  otherWallet: Wallet | undefined,
  transfers: readonly Transaction[],
): Transaction[] {
  const observation = otherWallet && findObservation(data, otherWallet, transfers.at(-1)?.occurredAt);
  return observation ? transfers.filter(({ occurredAt }) => occurredAt >= observation.observedAt) : [];
}

/** Returns what is left of the money that was moved into the wallet from the user's other wallets. */
function sumMovedMoney(data: AccountData, wallet: Wallet, endAt: Instant): number {
  if (isCreditWallet(data, wallet)) return 0;
  const transfers = data.transactions
    .flatMap((partition) => listOwnTransfers(partition))
    .filter((transfer) => transfer.occurredAt <= endAt && getBalanceChange(transfer, wallet.id) !== 0);
  const transfersByOtherWalletId = groupBy(transfers, ({ walletId, counterpartWalletId }) =>
    walletId === wallet.id ? counterpartWalletId : walletId,
  );
  const observedTransfers = [...transfersByOtherWalletId].flatMap(([otherWalletId, group]) =>
    selectObservedTransfers(data, findWallet(data, otherWalletId), group),
  );
  const movedMinor = sumBy(observedTransfers, (transfer) => getBalanceChange(transfer, wallet.id));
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
