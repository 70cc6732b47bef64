import { addDays } from '@safi/core/calendar';
import { convertOnDate, getTransactionsInRange, isOwnMovement, isEditableBy } from '@safi/core/ledger';
import type { Money } from '@safi/core/money';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import type { Occurrence } from './occurrence';

const LINK_TOLERANCE_DAY_COUNT = 31;
const MAX_CANDIDATE_COUNT = 50;

export function canSettleOccurrence({ link, installmentPlanId, isRefund, type }: Draft<Transaction>): boolean {
  return !link && installmentPlanId === undefined && !isRefund && type !== 'adjustment';
}

/** Returns minor units of `currency`, or undefined when the exchange rate is missing. */
export function getPaidAmount(
  data: Pick<AccountData, 'rates'>,
  payment: Draft<Transaction>,
  currency: string,
): number | undefined {
  if (payment.billedCurrency === currency && payment.billedMinor !== undefined) return payment.billedMinor;
  return convertOnDate(data, payment, currency, payment.localDate);
}

/** Returns the difference between the amounts as a share of `expected`; `Infinity` without an exchange rate. */
export function getAmountDeviation(
  data: Pick<AccountData, 'rates'>,
  transaction: Draft<Transaction>,
  expected: Money,
): number {
  const paidMinor = getPaidAmount(data, transaction, expected.currency) ?? Infinity;
  return Math.abs(paidMinor - expected.amountMinor) / expected.amountMinor;
}

/** Returns the user's transactions that can be linked to `occurrence` by hand, the closest amount first. */
export function listLinkCandidates(data: AccountData, occurrence: Occurrence): Transaction[] {
  const { dueDate, direction, isOwnTransfer = false } = occurrence;
  const range = {
    startDate: addDays(dueDate, -LINK_TOLERANCE_DAY_COUNT),
    endDate: addDays(dueDate, LINK_TOLERANCE_DAY_COUNT),
  };
  return getTransactionsInRange(data, range)
    .filter((transaction) => isEditableBy(transaction, data.profile.id) && transaction.direction === direction)
    .filter((transaction) => canSettleOccurrence(transaction) && (isOwnTransfer || !isOwnMovement(transaction)))
    .map((transaction) => ({ transaction, deviation: getAmountDeviation(data, transaction, occurrence) }))
    .sort((first, second) => first.deviation - second.deviation)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ transaction }) => transaction);
}
