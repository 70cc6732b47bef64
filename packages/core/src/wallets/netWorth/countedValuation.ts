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

interface OwnTransfer {
  occurredAt: Instant;
  changeMinor: number;
  /** It precedes the other wallet's first observation, so it changed only that wallet's earlier balances. */
  isBeforeObservation: boolean;
}

/** Lists the transfers between `wallet` and the wallets whose balance is known. */
function listKnownTransfers(data: AccountData, wallet: Wallet): OwnTransfer[] {
  const transfers = data.transactions
    .flatMap((partition) => listOwnTransfers(partition))
    .filter((transfer) => getBalanceChange(transfer, wallet.id) !== 0);
  const transfersByOtherWalletId = groupBy(transfers, ({ walletId, counterpartWalletId }) =>
    walletId === wallet.id ? counterpartWalletId : walletId,
  );
  return [...transfersByOtherWalletId].flatMap(([otherWalletId, group]) => {
    const otherWallet = findWallet(data, otherWalletId);
    const oldestTransfer = group.at(-1);
    const observation = otherWallet && findObservation(data, otherWallet, oldestTransfer?.occurredAt);
    if (!observation) return [];
    return group.map((transfer) => ({
      occurredAt: transfer.occurredAt,
      changeMinor: getBalanceChange(transfer, wallet.id),
      isBeforeObservation: transfer.occurredAt < observation.observedAt,
    }));
  });
}

/** Returns what is left of the money that was moved into the wallet: the opposite of its effect on the other balances. */
function sumMovedMoney(data: AccountData, wallet: Wallet, endAt: Instant): number {
  if (isCreditWallet(data, wallet)) return 0;
  const transfers = listKnownTransfers(data, wallet);
  const movedMinor = sumBy(transfers, ({ occurredAt, changeMinor, isBeforeObservation }) =>
    !isBeforeObservation && occurredAt <= endAt ? changeMinor : 0,
  );
  const earlierBalanceOffsetMinor = sumBy(transfers, ({ occurredAt, changeMinor, isBeforeObservation }) =>
    isBeforeObservation && occurredAt > endAt ? changeMinor : 0,
  );
  const netChangeMinor = sumBalanceChanges(data, wallet.id, { startAt: -Infinity, endAt });
  return Math.max(0, Math.min(movedMinor, netChangeMinor)) - earlierBalanceOffsetMinor;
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
