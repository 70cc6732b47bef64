import { toCategoryFields, type CategoryAmount } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, RecordChange } from '@safi/core/records';

import { getChangeableTransaction, planReplaceTransaction } from './planUpdateTransaction';

/** Negative when `parts` exceed `totalMinor`. */
export function getUnassignedAmount(totalMinor: number, parts: readonly CategoryAmount[]): number {
  return totalMinor - sumBy(parts, ({ amountMinor }) => amountMinor);
}

/** A single part removes the split. Throws when `parts` do not sum to the transaction's amount. */
export function planSplitTransaction(
  data: AccountData,
  transactionId: string,
  parts: CategoryAmount[],
): RecordChange[] {
  const original = getChangeableTransaction(data, transactionId);
  if (getUnassignedAmount(original.amountMinor, parts) !== 0) {
    throw new RangeError(`parts must sum to the amountMinor of transaction "${transactionId}"`);
  }
  return planReplaceTransaction(data, original, { ...original, ...toCategoryFields(original.categoryId, parts) });
}
