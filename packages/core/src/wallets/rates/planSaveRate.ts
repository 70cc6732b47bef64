import { completeTransaction, planRate, type DatedPrice, type RatePair } from '@safi/core/ledger';
import type { AccountData, Rate, RecordChange } from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';

import { listIncompleteTransactions } from './missingRates';

export type RateEntry = RatePair & DatedPrice;

/** Returns `data` as it will be once the rates in `changes` are committed. */
export function applyRateChanges(data: AccountData, changes: readonly RecordChange[]): AccountData {
  const syncFields = { createdBy: data.profile.id, updatedAt: Number.MAX_SAFE_INTEGER, deviceId: '', deleted: false };
  const addedRates = changes.flatMap((change): Rate[] =>
    change.collection === 'rates' ? [{ ...change.record, ...syncFields }] : [],
  );
  return { ...data, rates: [...data.rates, ...addedRates] };
}

/** Completes the user's transactions that lacked a rate which is now known. A counted amount never changes. */
export function planCompleteTransactions(data: AccountData): RecordChange[] {
  return listIncompleteTransactions(data).flatMap(({ transaction }): RecordChange[] => {
    if (!canChangeTransaction(data, transaction)) return [];
    const record = completeTransaction(data, transaction);
    const hasChanged =
      record.fxRate !== transaction.fxRate ||
      record.billedMinor !== transaction.billedMinor ||
      record.counterpartAmountMinor !== transaction.counterpartAmountMinor;
    return hasChanged ? [{ collection: 'transactions', record }] : [];
  });
}

/** Stores the user's rate and completes the transactions that waited for it. */
export function planSaveRate(data: AccountData, entry: RateEntry): RecordChange[] {
  if (!(Number(entry.price) > 0)) throw new RangeError('entry.price must be a positive decimal');
  const rateChange = planRate(data.ledger.id, { ...entry, source: 'user' });
  return [rateChange, ...planCompleteTransactions(applyRateChanges(data, [rateChange]))];
}
