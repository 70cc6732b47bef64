import type { Instant } from '@safi/core/calendar';
import { findWallet, rescaleSplits } from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import { buildEntryTransaction } from './buildEntryTransaction';
import { getEntryInstant, toTransactionEntry, type TransactionEntry } from './entry';

/** Returns the converted amounts of `original` that still hold for `entry`, scaled at their own rates. */
function carryOverAmounts(
  data: AccountData,
  original: Transaction,
  entry: TransactionEntry,
): Pick<Transaction, 'billedMinor' | 'counterpartAmountMinor'> {
  function carryOverAmount(
    convertedMinor: number | undefined,
    side: 'walletId' | 'counterpartWalletId',
  ): number | undefined {
    const isSamePair =
      entry.currency === original.currency &&
      findWallet(data, entry[side])?.currency === findWallet(data, original[side])?.currency;
    if (convertedMinor === undefined || !isSamePair) return undefined;
    return scaleAmount(convertedMinor, entry.amountMinor, original.amountMinor);
  }
  return {
    billedMinor: carryOverAmount(original.billedMinor, 'walletId'),
    counterpartAmountMinor: carryOverAmount(original.counterpartAmountMinor, 'counterpartWalletId'),
  };
}

/**
 * Returns `original` with `changes`. A new amount scales the converted amounts and the splits.
 * `fxRate` changes only with the currency, the wallet's currency or a billed amount that the user states.
 */
export function applyEntryChanges(
  data: AccountData,
  original: Transaction,
  changes: Partial<TransactionEntry>,
  now: Instant,
): Draft<Transaction> {
  const { timeZone } = data.ledger;
  const current = toTransactionEntry(original, timeZone);
  const carriedAmounts = carryOverAmounts(data, original, { ...current, ...changes });
  const entry = {
    ...current,
    ...changes,
    billedMinor: changes.billedMinor ?? carriedAmounts.billedMinor,
    counterpartAmountMinor: changes.counterpartAmountMinor ?? carriedAmounts.counterpartAmountMinor,
  };

  const isSameTime = entry.date === current.date && entry.time === current.time;
  const occurredAt = isSameTime ? original.occurredAt : getEntryInstant(entry, timeZone, now);
  const rebuilt = buildEntryTransaction(data, entry, { ...original, occurredAt, fxRate: undefined });

  const isBilledByUser = entry.billedMinor !== carriedAmounts.billedMinor;
  const keepsRate =
    original.fxRate !== undefined &&
    rebuilt.currency === original.currency &&
    rebuilt.billedCurrency === original.billedCurrency &&
    !isBilledByUser;
  const keepsSplits = entry.categoryId === current.categoryId && (entry.kind === 'expense' || entry.kind === 'refund');
  const isSameKind = entry.kind === current.kind;
  const isSameCounterpart = isSameKind && entry.counterpartWalletId === current.counterpartWalletId;

  return {
    ...rebuilt,
    ...(isSameTime && { localDate: original.localDate }),
    ...(isBilledByUser && { isBilledByUser }),
    ...(keepsRate && { fxRate: original.fxRate, fxCurrency: original.fxCurrency }),
    ...(keepsSplits ? rescaleSplits(original, entry.amountMinor) : { splits: undefined }),
    ...(isSameKind ? { type: original.type, isRefund: original.isRefund } : { refundOfId: undefined }),
    ...(isSameCounterpart && { isOwnTransfer: original.isOwnTransfer }),
  };
}
