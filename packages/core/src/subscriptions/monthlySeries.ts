import { addMonths, countDaysBetween, DAY_MS } from '../calendar';
import { groupBy } from '../lists';
import type { Transaction } from '../records';

export const INTERVAL_TOLERANCE_DAY_COUNT = 5;
const MIN_CHARGE_COUNT = 3;
/** A merchant with more other charges than this for each charge of a series is a shop. */
const MAX_OTHER_CHARGE_RATIO = 2;
/** A merchant with more charges than this in three months is a shop. */
const MAX_QUARTERLY_CHARGE_COUNT = 12;
const QUARTER_MS = 90 * DAY_MS;

/** Newest first. */
export type ChargeSeries = [Transaction, Transaction, ...Transaction[]];

function isMonthApart(earlier: Transaction, later: Transaction): boolean {
  return Math.abs(countDaysBetween(addMonths(earlier.localDate, 1), later.localDate)) <= INTERVAL_TOLERANCE_DAY_COUNT;
}

function isDoubleCharge(earlier: Transaction, later: Transaction): boolean {
  return earlier.amountMinor === later.amountMinor && countDaysBetween(earlier.localDate, later.localDate) <= 1;
}

/** Returns the monthly series that ends with the newest of `charges`. A double charge counts once. */
function findLatestSeries(charges: readonly Transaction[]): ChargeSeries | undefined {
  const series: Transaction[] = [];
  for (const charge of charges) {
    const later = series.at(-1);
    if (later && isDoubleCharge(charge, later)) continue;
    if (later && !isMonthApart(charge, later)) {
      if (series.length < MIN_CHARGE_COUNT) return undefined;
      // Irregular purchases can end in two monthly intervals by chance. Their amounts then all differ.
      const followsShortInterval = addMonths(charge.localDate, 1) > later.localDate;
      if (followsShortInterval && new Set(series.map(({ amountMinor }) => amountMinor)).size === series.length)
        return undefined;
      break;
    }
    series.push(charge);
  }
  return series.length >= MIN_CHARGE_COUNT ? (series as ChargeSeries) : undefined;
}

export function isFrequentMerchant(charges: readonly Transaction[]): boolean {
  const newest = charges[0];
  const earlier = charges[MAX_QUARTERLY_CHARGE_COUNT];
  return newest !== undefined && earlier !== undefined && newest.occurredAt - earlier.occurredAt < QUARTER_MS;
}

function isMainSeries(series: ChargeSeries, charges: readonly Transaction[]): boolean {
  const startAt = Math.min(...series.map(({ occurredAt }) => occurredAt));
  const otherChargeCount = charges.filter(({ occurredAt }) => occurredAt >= startAt).length - series.length;
  return otherChargeCount <= series.length * MAX_OTHER_CHARGE_RATIO;
}

/**
 * Returns the monthly series in one merchant's `charges`, which are newest first. Where other charges come between,
 * as with two plans from one app store, each amount is examined separately.
 */
export function listMonthlySeries(charges: readonly Transaction[]): ChargeSeries[] {
  if (charges.length < MIN_CHARGE_COUNT || isFrequentMerchant(charges)) return [];
  const wholeSeries = findLatestSeries(charges);
  if (wholeSeries) return [wholeSeries];
  return [...groupBy(charges, ({ amountMinor }) => amountMinor).values()]
    .filter((equalCharges) => equalCharges.length >= MIN_CHARGE_COUNT)
    .map(findLatestSeries)
    .filter((series) => series !== undefined)
    .filter((series) => isMainSeries(series, charges))
    .sort(([first], [second]) => second.amountMinor - first.amountMinor);
}
