import { convertOnDate } from '@safi/core/ledger';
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

/** How far an exchange rate may move between a purchase and its refund in another currency. */
const MAX_RATE_RATIO = 1.25;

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
function getRefundedAmount(refund: Money, purchase: Draft<Transaction>): number {
  if (refund.currency === purchase.currency) return refund.amountMinor;
  if (refund.currency !== purchase.billedCurrency || !purchase.billedMinor) return 0;
  return scaleAmount(refund.amountMinor, purchase.amountMinor, purchase.billedMinor);
}

/** Returns minor units of `purchase.currency`, floored at 0. */
export function getUnrefundedAmount(data: TransactionData, purchase: Draft<Transaction>): number {
  const refundedMinor = sumBy(listRefunds(data, purchase.id), (refund) => getRefundedAmount(refund, purchase));
  return Math.max(0, purchase.amountMinor - refundedMinor);
}

/** True when `refund` and the other refunds of `purchase` return more than it cost. An amount with no rate counts as 0. */
export function exceedsUnrefundedAmount(
  data: AccountData,
  refund: Money & Pick<Transaction, 'localDate'> & { id?: string },
  purchase: Transaction,
): boolean {
  const otherRefunds = listRefunds(data, purchase.id).filter(({ id }) => id !== refund.id);
  const refundMinor =
    getRefundedAmount(refund, purchase) || (convertOnDate(data, refund, purchase.currency, refund.localDate) ?? 0);
  const maxMinor = purchase.amountMinor * (refund.currency === purchase.currency ? 1 : MAX_RATE_RATIO);
  return refundMinor + sumBy(otherRefunds, (other) => getRefundedAmount(other, purchase)) > maxMinor;
}
