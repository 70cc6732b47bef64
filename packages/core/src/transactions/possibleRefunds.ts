import { addDays, type DateRange } from '@safi/core/calendar';
import { getMovementKind, getPartitionsInRange, getTransactionsInRange } from '@safi/core/ledger';
import type { AccountData, RecordChange, Transaction } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

import { getChargeKey, groupByAmount } from './doubleCharges';
import { getChangeableTransaction, getRefundSplits } from './editing/planUpdateTransaction';
import { isNormalMerchant } from './normalMerchants';
import { listRefunds } from './refunds';

const LOOKBACK_DAY_COUNT = 120;

/** Income that repeats the amount and merchant of an earlier expense. */
export interface PossibleRefund {
  income: Transaction;
  purchase: Transaction;
}

/** Returns the latest matching purchase that has no refund yet. */
function findMatchingPurchase(data: AccountData, income: Transaction): Transaction | undefined {
  if (income.direction !== 'credit' || income.link || getMovementKind(income) !== 'income') return undefined;
  const chargeKey = `${income.currency} ${getMerchantKey(income.merchant ?? '')}`;
  const startDate = addDays(income.localDate, -LOOKBACK_DAY_COUNT);
  return getPartitionsInRange(data, { startDate, endDate: income.localDate })
    .flatMap((partition) => groupByAmount(partition).get(income.amountMinor) ?? [])
    .filter(({ localDate, occurredAt }) => localDate >= startDate && occurredAt <= income.occurredAt)
    .find((purchase) => getChargeKey(purchase) === chargeKey && listRefunds(data, purchase.id).length === 0);
}

/** Returns the pairs whose `income` is in `range`, newest first. */
export function listPossibleRefunds(data: AccountData, range: DateRange): PossibleRefund[] {
  return getTransactionsInRange(data, range).flatMap((income) => {
    const purchase = findMatchingPurchase(data, income);
    return purchase && !isNormalMerchant(data, income.merchant) ? { income, purchase } : [];
  });
}

/** Turns the income into a refund of its matching purchase. Gives no change when it has none. */
export function planCountAsRefund(data: AccountData, incomeId: string): RecordChange[] {
  const income = getChangeableTransaction(data, incomeId);
  const purchase = findMatchingPurchase(data, income);
  if (!purchase) return [];
  const record = {
    ...income,
    isRefund: true,
    refundOfId: purchase.id,
    categoryId: purchase.categoryId,
    splits: getRefundSplits(income, purchase),
    shares: purchase.shares,
    isExcludedFromBudget: purchase.isExcludedFromBudget,
    // The refund joins the purchase's trip through `refundOfId`. The rules accept a new `tripId` only with Pro.
    tripId: undefined,
  };
  return [{ collection: 'transactions', record }];
}
