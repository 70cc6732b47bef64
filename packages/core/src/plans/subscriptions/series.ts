import { addDays, countDaysBetween, DAY_MS, type LocalDate } from '@safi/core/calendar';
import type { Transaction } from '@safi/core/records';

import { addPeriods, CADENCES, countPeriodsBetween, estimatePeriodCount, type Cadence } from './cadences';

/** Newest first. */
export type SeriesPayments = [Transaction, Transaction, ...Transaction[]];

export interface Series {
  cadence: Cadence;
  payments: SeriesPayments;
}

/** Each missing or extra payment must be outweighed by this many on schedule. */
const IRREGULARITY_PAYMENT_COUNT = 2;
const RECENT_PAYMENT_COUNT = 5;

function isDoubleCharge(earlier: Transaction, later: Transaction): boolean {
  return earlier.amountMinor === later.amountMinor && later.occurredAt - earlier.occurredAt < 2 * DAY_MS;
}

/** Returns `payments[startIndex]` with the payments that precede it period by period. A double charge counts once. */
function listRun(
  payments: readonly Transaction[],
  startIndex: number,
  cadence: Cadence,
  allowsExtra: boolean,
): Transaction[] {
  let later = payments[startIndex];
  if (!later) return [];
  const run = [later];
  let irregularityCount = startIndex;
  let acceptedLength = 1;
  for (let index = startIndex + 1; index < payments.length; index += 1) {
    const payment = payments[index] as Transaction;
    if (isDoubleCharge(payment, later)) continue;
    const periodCount = countPeriodsBetween(payment, later, cadence);
    if (periodCount !== 1) irregularityCount += 1;
    const requiredLength =
      irregularityCount === 0 ? 0 : cadence.minPaymentCount + irregularityCount * IRREGULARITY_PAYMENT_COUNT;
    if (run.length + payments.length - index < requiredLength) break;
    if (periodCount === 0) {
      const isExtra = later.occurredAt - payment.occurredAt < cadence.dayCount * DAY_MS;
      if (allowsExtra && isExtra && irregularityCount <= run.length) continue;
      break;
    }
    run.push(payment);
    later = payment;
    if (run.length >= requiredLength) acceptedLength = run.length;
  }
  return acceptedLength === run.length ? run : run.slice(0, acceptedLength);
}

/**
 * Returns the longest run of two or more at the newest end of `payments`, which are newest first.
 * `allowsExtra` lets a few payments fall between those of the run, or one after it.
 */
export function findLatestRun(payments: readonly Transaction[], allowsExtra: boolean): Series | undefined {
  let longest: Series | undefined;
  const spanDayCount = ((payments[0]?.occurredAt ?? 0) - (payments.at(-1)?.occurredAt ?? 0)) / DAY_MS;
  for (const cadence of CADENCES) {
    if (spanDayCount < cadence.dayCount / 2) break;
    const maxStartIndex = allowsExtra && payments.length > cadence.minPaymentCount + IRREGULARITY_PAYMENT_COUNT ? 1 : 0;
    for (let startIndex = 0; startIndex <= maxStartIndex; startIndex += 1) {
      const run = listRun(payments, startIndex, cadence, allowsExtra);
      if (run.length > (longest?.payments.length ?? 1)) longest = { cadence, payments: run as SeriesPayments };
    }
  }
  return longest;
}

export function getOldestPayment(payments: SeriesPayments): Transaction {
  return payments.at(-1) ?? payments[0];
}

function getMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** True when most payments differ from the one before. */
export function hasVaryingAmount({ payments }: Series): boolean {
  const changes = payments.slice(1).filter(({ amountMinor }, index) => amountMinor !== payments[index]?.amountMinor);
  return changes.length > (payments.length - 1) / 2;
}

export function getExpectedAmount(series: Series): number {
  if (!hasVaryingAmount(series)) return series.payments[0].amountMinor;
  return getMedian(series.payments.slice(0, RECENT_PAYMENT_COUNT).map(({ amountMinor }) => amountMinor));
}

/** Returns the median of the dates that the recent payments predict, so that one late payment shifts nothing. */
export function getExpectedDate({ cadence, payments }: Series): LocalDate {
  const [latest] = payments;
  const dayCounts = payments.slice(0, RECENT_PAYMENT_COUNT).map((payment) => {
    const periodCount = estimatePeriodCount(payment, latest, cadence) + 1;
    return countDaysBetween(latest.localDate, addPeriods(payment.localDate, cadence, periodCount));
  });
  return addDays(latest.localDate, getMedian(dayCounts));
}

export function hasLapsed({ cadence, payments }: Series, today: LocalDate): boolean {
  return today > addDays(addPeriods(payments[0].localDate, cadence, 1), cadence.toleranceDayCount);
}
