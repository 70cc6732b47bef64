import {
  buildTransaction,
  findWallet,
  getLedgerAmount,
  planRate,
  type DatedPrice,
  type RatePair,
} from '@safi/core/ledger';
import type { AccountData, Draft, Rate, RecordChange, Transaction } from '@safi/core/records';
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

/** Fills the converted amounts that `transaction` lacks. Those that it has stay as they are. */
function completeTransaction(data: AccountData, transaction: Transaction): Draft<Transaction> {
  const wallet = { id: transaction.walletId, currency: transaction.billedCurrency ?? transaction.currency };
  const counterpartWallet = findWallet(data, transaction.counterpartWalletId);
  // An amount that follows from the transaction's own rate outranks one from the rate table.
  const billedMinor = transaction.billedMinor ?? getLedgerAmount(transaction, wallet.currency);
  const completed = buildTransaction(data, { ...transaction, wallet, counterpartWallet, billedMinor });
  const isCounted = getLedgerAmount(transaction, data.ledger.currency) !== undefined;
  const { fxRate, fxCurrency } = isCounted ? transaction : completed;
  return {
    ...transaction,
    billedMinor: completed.billedMinor,
    counterpartAmountMinor: transaction.counterpartAmountMinor ?? completed.counterpartAmountMinor,
    fxRate,
    fxCurrency,
  };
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
