import { scaleAmount, type Money } from '@safi/core/money';
import { groupBy, sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Draft,
  type MonthPartition,
  type Transaction,
} from '@safi/core/records';

type TransactionData = Pick<AccountData, 'transactions'>;

const groupByPurchaseId = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  groupBy(
    records.filter(({ refundOfId }) => refundOfId !== undefined),
    ({ refundOfId }) => refundOfId,
  ),
);

/** Newest first. */
export function listRefunds(data: TransactionData, purchaseId: string): Transaction[] {
  return data.transactions.flatMap((partition) => groupByPurchaseId(partition).get(purchaseId) ?? []);
}

/** A bank may refund a foreign purchase in the currency that it billed. */
export function getRefundedAmount(refund: Money, purchase: Draft<Transaction>): number {
  if (refund.currency === purchase.currency) return refund.amountMinor;
  if (refund.currency !== purchase.billedCurrency || !purchase.billedMinor) return 0;
  return scaleAmount(refund.amountMinor, purchase.amountMinor, purchase.billedMinor);
}

/** Returns minor units of `purchase.currency`, floored at 0. */
export function getUnrefundedAmount(data: TransactionData, purchase: Draft<Transaction>): number {
  const refundedMinor = sumBy(listRefunds(data, purchase.id), (refund) => getRefundedAmount(refund, purchase));
  return Math.max(0, purchase.amountMinor - refundedMinor);
}
