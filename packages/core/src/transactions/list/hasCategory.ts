import { getMovementKind } from '@safi/core/ledger';
import type { Transaction } from '@safi/core/records';

/** True when the amount, a split or the fee counts toward one of `categoryIds`. */
export function hasCategory(transaction: Transaction, categoryIds: ReadonlySet<string>): boolean {
  const { splits, feeMinor } = transaction;
  if (feeMinor !== undefined && categoryIds.has('fees')) return true;
  const isAssigned = splits
    ? splits.some(({ categoryId }) => categoryIds.has(categoryId))
    : categoryIds.has(transaction.categoryId);
  return isAssigned && getMovementKind(transaction) !== 'neutral';
}
