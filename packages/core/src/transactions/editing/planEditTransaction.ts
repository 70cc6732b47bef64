import type { Instant } from '@safi/core/calendar';
import {
  planApplyToEarlier,
  planBilledRate,
  planLearnCorrection,
  planMarkOwnTransfer,
  type MerchantCorrection,
} from '@safi/core/capture';
import { previewChanges, type AccountData, type Draft, type RecordChange, type Transaction } from '@safi/core/records';

import { applyEntryChanges } from './applyEntryChanges';
import type { TransactionEntry } from './entry';
import { getChangeableTransaction, planReplaceTransaction } from './planUpdateTransaction';

/** Joins the captured other side of a transaction that gained a counterpart, so that wallet does not change twice. */
function planJoinOtherSide(
  data: AccountData,
  original: Transaction,
  edited: Draft<Transaction>,
  now: Instant,
): RecordChange[] {
  const { id, counterpartWalletId } = edited;
  if (counterpartWalletId === undefined || counterpartWalletId === original.counterpartWalletId) return [];
  const singleSide = { ...original, ...edited, counterpartWalletId: undefined, counterpartAmountMinor: undefined };
  const editedData = previewChanges(data, [{ collection: 'transactions', record: singleSide }], now);
  const changes = planMarkOwnTransfer(editedData, id, now, counterpartWalletId);
  const hasOtherSide = changes.some(({ record }) => record.deleted);
  return hasOtherSide ? changes : [];
}

/** Saves `changes`, and remembers a corrected category or wallet of a captured transaction. */
export function planEditTransaction(
  data: AccountData,
  transactionId: string,
  changes: Partial<TransactionEntry>,
  now: Instant,
): RecordChange[] {
  const original = getChangeableTransaction(data, transactionId);
  if (Object.keys(changes).length === 0) return [];
  const edited = applyEntryChanges(data, original, changes, now);
  const replacements = planReplaceTransaction(data, original, edited);
  const hasNewRate = edited.isBilledByUser && changes.billedMinor !== undefined;
  return [
    ...replacements,
    ...(hasNewRate ? planBilledRate(previewChanges(data, replacements, now), edited) : []),
    ...planJoinOtherSide(data, original, edited, now),
    ...planLearnCorrection(data, original, edited),
  ];
}

/** Applies `correction` to the merchant's other captured transactions and to their refunds. */
export function planCorrectEarlier(
  data: AccountData,
  corrected: Draft<Transaction>,
  correction: MerchantCorrection,
  now: Instant,
): RecordChange[] {
  const changes = planApplyToEarlier(data, corrected, correction, now);
  const correctedIds = new Set([corrected.id, ...changes.map(({ record }) => record.id)]);
  const refundChanges = changes
    .flatMap(({ collection, record }) =>
      collection === 'transactions'
        ? planReplaceTransaction(data, getChangeableTransaction(data, record.id), record)
        : [],
    )
    .filter(({ record }) => !correctedIds.has(record.id));
  return [...changes, ...refundChanges];
}
