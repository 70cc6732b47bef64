import { countDaysBetween } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';
import type { Transaction } from '@safi/core/records';

import { CADENCES, countPeriodsBetween } from './cadences';
import { findLatestRun, getOldestPayment, hasVaryingAmount, type Series, type SeriesPayments } from './series';

/** A payee with more other payments than this for each payment of a series is busy: a shop, or all unnamed transfers. */
const MAX_OTHER_PAYMENT_RATIO = 2;
/** The share of look-alike payments outside a series above which the series may be a coincidence. */
const MAX_SIMILAR_PAYMENT_RATIO = 0.5;
/** The same limit at a busy payee, where coincidences are more likely. */
const MAX_BUSY_SIMILAR_PAYMENT_RATIO = 0.25;
const SIMILAR_PRICE_RATIO = 0.01;
/** Among other payments, one that differs from the last price by more than this share is not a new price. */
export const MAX_PRICE_CHANGE_RATIO = 0.5;
const MONTH_DAY_COUNT = 31;
const EXTRA_VARYING_PAYMENT_COUNT = 2;
const MIN_VARYING_PAYMENT_COUNT =
  Math.min(...CADENCES.map(({ minPaymentCount }) => minPaymentCount)) + EXTRA_VARYING_PAYMENT_COUNT;

export function isNearAmount(payment: Transaction, { amountMinor }: Transaction, maxRatio: number): boolean {
  return Math.abs(payment.amountMinor - amountMinor) <= amountMinor * maxRatio;
}

function countMostRepeatedAmount({ payments }: Series): number {
  return Math.max(...[...groupBy(payments, ({ amountMinor }) => amountMinor).values()].map(({ length }) => length));
}

/** Returns the series that ends with the newest of `payments` and has no other payment in between. */
function findUninterruptedSeries(payments: readonly Transaction[]): Series | undefined {
  const series = findLatestRun(payments, false);
  if (!series || series.payments.length < series.cadence.minPaymentCount) return undefined;
  // Irregular purchases can end in a few regular intervals by chance. Their amounts then all differ.
  const isShortTail =
    series.payments.length === series.cadence.minPaymentCount && payments.length > series.payments.length;
  if (isShortTail && countMostRepeatedAmount(series) === 1) return undefined;
  // At a payee that is paid every week or two anyway, such a tail can be longer.
  const isWeeklyTail = series.cadence.frequency === 'weekly' && payments.length > 2 * series.payments.length;
  return isWeeklyTail && countMostRepeatedAmount(series) < series.cadence.minPaymentCount ? undefined : series;
}

/** Returns the run that starts one period after `series`, at the nearest price. */
function findNextRun({ cadence, payments: [latest] }: Series, runs: Iterable<Series>): Series | undefined {
  const getPriceChange = ({ payments }: Series): number => Math.abs(payments[0].amountMinor - latest.amountMinor);
  return [...runs]
    .filter((run) => run.cadence === cadence && isNearAmount(run.payments[0], latest, MAX_PRICE_CHANGE_RATIO))
    .filter((run) => countPeriodsBetween(latest, getOldestPayment(run.payments), cadence) === 1)
    .sort((first, second) => getPriceChange(first) - getPriceChange(second))[0];
}

/** Returns the first payment at a new price, unless the payee often charges such amounts. */
function findNewPrice({ cadence, payments }: Series, singlePayments: readonly Transaction[]): Transaction | undefined {
  const [latest] = payments;
  const candidates: Transaction[] = [];
  for (const payment of singlePayments) {
    if (isNearAmount(payment, latest, MAX_PRICE_CHANGE_RATIO)) candidates.push(payment);
    if (candidates.length > payments.length * MAX_SIMILAR_PAYMENT_RATIO) return undefined;
  }
  return candidates.find((payment) => countPeriodsBetween(latest, payment, cadence) === 1);
}

/** Joins each run of a repeated amount with those that continue it at a new price. `runs` are newest first. */
function joinRuns(runs: readonly Series[], singlePayments: readonly Transaction[]): Series[] {
  const unusedRuns = new Set([...runs].reverse());
  function extendSeries(series: Series): Series {
    const nextRun = findNextRun(series, unusedRuns);
    if (nextRun && unusedRuns.delete(nextRun))
      return extendSeries({ ...series, payments: [...nextRun.payments, ...series.payments] });
    const newPrice = findNewPrice(series, singlePayments);
    return newPrice ? { ...series, payments: [newPrice, ...series.payments] } : series;
  }
  return [...unusedRuns].flatMap((run) => (unusedRuns.delete(run) ? [extendSeries(run)] : []));
}

function countSince(series: SeriesPayments, payments: readonly Transaction[]): number {
  const startAt = getOldestPayment(series).occurredAt;
  return payments.filter((payment) => payment.occurredAt >= startAt && !series.includes(payment)).length;
}

/** True when intervals that each fit the cadence add up to a span that does not. */
function hasDrift({ payments, cadence: { dayCount, toleranceDayCount } }: Series): boolean {
  const spanDayCount = countDaysBetween(getOldestPayment(payments).localDate, payments[0].localDate);
  return Math.abs(spanDayCount - Math.round(spanDayCount / dayCount) * dayCount) > toleranceDayCount;
}

function isCoincidence(
  series: Series,
  payments: readonly Transaction[],
  singlePayments: readonly Transaction[],
): boolean {
  const { length } = series.payments;
  const { minPaymentCount, dayCount } = series.cadence;
  // A long period leaves a payee more room to repeat an amount by chance, so it takes one payment more.
  if (length < minPaymentCount + (dayCount > MONTH_DAY_COUNT ? 1 : 0)) return true;
  if (length === minPaymentCount && hasDrift(series)) return true;
  if (countMostRepeatedAmount(series) < minPaymentCount)
    return countSince(series.payments, singlePayments) > length * MAX_SIMILAR_PAYMENT_RATIO;
  if (countSince(series.payments, payments) <= length * MAX_OTHER_PAYMENT_RATIO) return false;
  const similarPayments = payments.filter(
    (payment) => isNearAmount(payment, series.payments[1], SIMILAR_PRICE_RATIO) && !series.payments.includes(payment),
  );
  const maxRatio = length === minPaymentCount ? MAX_BUSY_SIMILAR_PAYMENT_RATIO : MAX_SIMILAR_PAYMENT_RATIO;
  return similarPayments.length > length * maxRatio;
}

/** Finds, for example, two plans from one app store, or the rent among other unnamed transfers. */
function listFixedPriceSeries(payments: readonly Transaction[]): Series[] {
  if (new Set(payments.map(({ amountMinor }) => amountMinor)).size === payments.length) return [];
  const amountGroups = [...groupBy(payments, ({ amountMinor }) => amountMinor).values()];
  const runs = amountGroups.filter(({ length }) => length > 1).flatMap((group) => findLatestRun(group, true) ?? []);
  if (runs.length === 0) return [];
  const singlePayments = omitSeriesPayments(payments, runs);
  return joinRuns(runs, singlePayments).filter((series) => !isCoincidence(series, payments, singlePayments));
}

function omitSeriesPayments(payments: readonly Transaction[], allSeries: readonly Series[]): readonly Transaction[] {
  if (allSeries.length === 0) return payments;
  const seriesPayments = new Set(allSeries.flatMap((series) => series.payments));
  return payments.filter((payment) => !seriesPayments.has(payment));
}

/** Splits `payments` wherever the next larger amount is much larger. Each band stays newest first. */
function splitIntoAmountBands(payments: readonly Transaction[]): Transaction[][] {
  const bandByAmount = new Map<number, number>();
  let bandIndex = 0;
  let previousMinor = 0;
  for (const amountMinor of new Float64Array(payments.map((payment) => payment.amountMinor)).sort()) {
    if (amountMinor > previousMinor * (1 + MAX_PRICE_CHANGE_RATIO)) bandIndex += 1;
    bandByAmount.set(amountMinor, bandIndex);
    previousMinor = amountMinor;
  }
  return [...groupBy(payments, ({ amountMinor }) => bandByAmount.get(amountMinor)).values()];
}

/** Among frequent payments of similar amounts, some fall a period apart by chance. */
function findDominantRun(band: readonly Transaction[]): Series | undefined {
  const run = findLatestRun(band, true);
  return run && countSince(run.payments, band) <= run.payments.length * MAX_BUSY_SIMILAR_PAYMENT_RATIO
    ? run
    : undefined;
}

/** Finds, for example, a varying wage among small unnamed credits. With no repeated price it takes two payments more. */
function listVaryingSeries(payments: readonly Transaction[]): Series[] {
  if (payments.length < MIN_VARYING_PAYMENT_COUNT) return [];
  return splitIntoAmountBands(payments)
    .filter((band) => band.length >= MIN_VARYING_PAYMENT_COUNT)
    .flatMap((band) => findDominantRun(band) ?? [])
    .filter((series) => series.payments.length >= series.cadence.minPaymentCount + EXTRA_VARYING_PAYMENT_COUNT);
}

function detectSeries(payments: readonly Transaction[]): Series[] {
  const uninterruptedSeries = findUninterruptedSeries(payments);
  if (uninterruptedSeries && !hasVaryingAmount(uninterruptedSeries)) return [uninterruptedSeries];
  const fixedPriceSeries = listFixedPriceSeries(payments);
  // Two monthly plans half a month apart also look like one fortnightly series.
  const isInterleaved = fixedPriceSeries.filter(({ cadence }) => cadence !== uninterruptedSeries?.cadence).length > 1;
  if (uninterruptedSeries && !isInterleaved) return [uninterruptedSeries];
  return [...fixedPriceSeries, ...listVaryingSeries(omitSeriesPayments(payments, fixedPriceSeries))].sort(
    (first, second) => second.payments[0].amountMinor - first.payments[0].amountMinor,
  );
}

const resultByLatestPayment = new WeakMap<Transaction, { payments: readonly Transaction[]; series: Series[] }>();

/**
 * Returns the series in one payee's `payments`, which are newest first. The largest amount comes first.
 * Memoized, so that an edit recomputes only its own payee.
 */
export function listSeries(payments: readonly Transaction[]): Series[] {
  const [latest] = payments;
  if (!latest || payments.length === 1) return [];
  const cached = resultByLatestPayment.get(latest);
  if (
    cached?.payments.length === payments.length &&
    payments.every((payment, index) => payment === cached.payments[index])
  )
    return cached.series;
  const series = detectSeries(payments);
  resultByLatestPayment.set(latest, { payments, series });
  return series;
}
