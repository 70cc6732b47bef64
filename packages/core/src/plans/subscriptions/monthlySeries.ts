import { addMonths, countDaysBetween, DAY_MS } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';
import type { Transaction } from '@safi/core/records';

export const INTERVAL_TOLERANCE_DAY_COUNT = 5;
const MIN_CHARGE_COUNT = 3;
/** A merchant with more other charges than this for each charge of a series is a shop. */
const MAX_OTHER_CHARGE_RATIO = 2;
/** The same limit for a series with no amount charged three times. It counts only the charges that are in no series. */
const MAX_SINGLE_CHARGE_RATIO = 0.5;
/** A merchant with more charges than this in three months is a shop. */
const MAX_QUARTERLY_CHARGE_COUNT = 12;
/** Among other charges, one that differs from the last price by more than this share is not a new price. */
const MAX_PRICE_CHANGE_RATIO = 0.5;
const QUARTER_MS = 90 * DAY_MS;

/** Newest first. */
export type ChargeSeries = [Transaction, Transaction, ...Transaction[]];

function isMonthApart(earlier: Transaction, later: Transaction): boolean {
  return Math.abs(countDaysBetween(addMonths(earlier.localDate, 1), later.localDate)) <= INTERVAL_TOLERANCE_DAY_COUNT;
}

function isDoubleCharge(earlier: Transaction, later: Transaction): boolean {
  return earlier.amountMinor === later.amountMinor && countDaysBetween(earlier.localDate, later.localDate) <= 1;
}

/** Returns the newest of `charges` with those that precede it month by month. A double charge counts once. */
function listLatestRun(charges: readonly Transaction[]): Transaction[] {
  const run: Transaction[] = [];
  for (const charge of charges) {
    const later = run.at(-1);
    if (later && isDoubleCharge(charge, later)) continue;
    if (later && !isMonthApart(charge, later)) break;
    run.push(charge);
  }
  return run;
}

/** Returns the monthly series that ends with the newest of `charges` and has no other charge in between. */
function findLatestSeries(charges: readonly Transaction[]): ChargeSeries | undefined {
  const series = listLatestRun(charges);
  const oldest = series.at(-1);
  if (!oldest || series.length < MIN_CHARGE_COUNT) return undefined;
  // Irregular purchases can end in two monthly intervals by chance. Their amounts then all differ.
  const earlier = charges.slice(charges.indexOf(oldest)).find((charge) => !isDoubleCharge(charge, oldest));
  const followsShortInterval = earlier !== undefined && addMonths(earlier.localDate, 1) > oldest.localDate;
  const hasRepeatedAmount = new Set(series.map(({ amountMinor }) => amountMinor)).size < series.length;
  return followsShortInterval && !hasRepeatedAmount ? undefined : (series as ChargeSeries);
}

export function isFrequentMerchant(charges: readonly Transaction[]): boolean {
  const newest = charges[0];
  const earlier = charges[MAX_QUARTERLY_CHARGE_COUNT];
  return newest !== undefined && earlier !== undefined && newest.occurredAt - earlier.occurredAt < QUARTER_MS;
}

/** Returns the count of `otherCharges` since the start of `series`, for each charge of `series`. */
function getOtherChargeRatio(series: ChargeSeries, otherCharges: readonly Transaction[]): number {
  const startAt = Math.min(...series.map(({ occurredAt }) => occurredAt));
  return otherCharges.filter(({ occurredAt }) => occurredAt >= startAt).length / series.length;
}

/** Leaves out the series that occur by chance among `charges`. */
function selectMainSeries(allSeries: ChargeSeries[], charges: readonly Transaction[]): ChargeSeries[] {
  const singleCharges = charges.filter((charge) => !allSeries.some((series) => series.includes(charge)));
  return allSeries.filter((series) => {
    const chargesByAmount = groupBy(series, ({ amountMinor }) => amountMinor);
    const hasStablePrice = [...chargesByAmount.values()].some(({ length }) => length >= MIN_CHARGE_COUNT);
    if (!hasStablePrice) return getOtherChargeRatio(series, singleCharges) <= MAX_SINGLE_CHARGE_RATIO;
    const otherCharges = charges.filter((charge) => !series.includes(charge));
    return getOtherChargeRatio(series, otherCharges) <= MAX_OTHER_CHARGE_RATIO;
  });
}

/** Returns the run that starts a month after `latest`, at the nearest price. */
function findNextRun(latest: Transaction, runs: Iterable<Transaction[]>): Transaction[] | undefined {
  const getPriceChange = ([charge = latest]: Transaction[]): number =>
    Math.abs(charge.amountMinor - latest.amountMinor);
  return [...runs]
    .filter((run) => getPriceChange(run) <= latest.amountMinor * MAX_PRICE_CHANGE_RATIO)
    .filter((run) => isMonthApart(latest, run.at(-1) ?? latest))
    .sort((first, second) => getPriceChange(first) - getPriceChange(second))[0];
}

/** Joins each run of a repeated amount with the runs that continue it at a new price. `runs` are newest first. */
function joinRuns(runs: readonly Transaction[][]): Transaction[][] {
  const unusedRuns = new Set([...runs].reverse());
  function extendSeries(series: Transaction[]): Transaction[] {
    const nextRun = series[0] && findNextRun(series[0], unusedRuns);
    if (!nextRun) return series;
    unusedRuns.delete(nextRun);
    // A price that was charged once can be an unrelated purchase, so nothing continues it.
    return nextRun.length > 1 ? extendSeries([...nextRun, ...series]) : [...nextRun, ...series];
  }
  return [...unusedRuns].flatMap((run) => (run.length > 1 && unusedRuns.delete(run) ? [extendSeries(run)] : []));
}

/**
 * Returns the monthly series in one merchant's `charges`, which are newest first. Where other charges come between,
 * as with two plans from one app store, each series starts from a repeated amount.
 */
export function listMonthlySeries(charges: readonly Transaction[]): ChargeSeries[] {
  if (charges.length < MIN_CHARGE_COUNT || isFrequentMerchant(charges)) return [];
  const wholeSeries = findLatestSeries(charges);
  if (wholeSeries) return [wholeSeries];
  const runs = [...groupBy(charges, ({ amountMinor }) => amountMinor).values()].map(listLatestRun);
  const allSeries = joinRuns(runs).filter((series): series is ChargeSeries => series.length >= MIN_CHARGE_COUNT);
  return selectMainSeries(allSeries, charges).sort(([first], [second]) => second.amountMinor - first.amountMinor);
}
