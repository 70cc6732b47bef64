import { findFirstTransactionDate, hasHistoryFor } from '@safi/core/budgets';
import type { DateRange, LocalDate } from '@safi/core/calendar';
import { getPayMonth, getPayPeriod } from '@safi/core/ledger';
import { createTransactionSelector } from '@safi/core/transactions';

import type { Query } from '../query';
import type { Tense } from '../vocabulary/measureRule';
import { findPrecedingRange, getUnitPeriod, type QuestionContext } from './periodRanges';
import type { Period } from './term';

const AVERAGE_PERIOD_OFFSETS = [-3, -2, -1];

type Ranges = Pick<Query, 'range' | 'comparisonRange'>;

function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function fitsTense({ data, today }: QuestionContext, range: DateRange, tense: Tense): boolean {
  const isPeriodOf = (date: LocalDate): boolean =>
    isSameRange(range, getPayPeriod(data, date)) || isSameRange(range, getPayMonth(data, date));
  const isToday = isSameRange(range, { startDate: today, endDate: today });
  const hasStarted = range.startDate <= today;
  return {
    none: false,
    today: isToday,
    thisWeek: isSameRange(range, getUnitPeriod({ data, today }, 'week').range),
    thisMonth: isSameRange(range, getPayMonth(data, today)),
    present: isToday || isPeriodOf(today),
    month: hasStarted && (isPeriodOf(today) || isSameRange(range, getPayPeriod(data, range.endDate))),
    past: hasStarted,
    future: range.endDate >= today,
  }[tense];
}

/** Returns the last three complete months since the first record, or payment to `merchants`, else the current one. */
export function getAverageRange({ data, today }: QuestionContext, merchants: Query['merchants']): DateRange {
  const period = getPayMonth(data, today);
  const merchantKeys = merchants?.map(({ merchantKey }) => merchantKey);
  const hasPaymentBy = (endDate: LocalDate): boolean => {
    const range = { startDate: findFirstTransactionDate(data) ?? endDate, endDate };
    return createTransactionSelector(data, { range, merchantKeys })(data.transactions).transactionCount > 0;
  };
  const first = AVERAGE_PERIOD_OFFSETS.map((offset) => getPayMonth(data, today, offset)).find(
    (range) => hasHistoryFor(data, range) && (!merchants || hasPaymentBy(range.endDate)),
  );
  return first ? { startDate: first.startDate, endDate: getPayMonth(data, today, -1).endDate } : period;
}

/** In "more than last month", the period that is left unsaid is the current one. */
function addImpliedPeriod(context: QuestionContext, periods: readonly Period[]): readonly Period[] {
  const [period = getUnitPeriod(context, 'month'), otherPeriod] = periods;
  if (otherPeriod || !period.length) return periods;
  const { unit } = period.length;
  return isSameRange(period.range, getUnitPeriod(context, unit, -1).range)
    ? [getUnitPeriod(context, unit), period]
    : [period];
}

/** Compares the later period with the earlier one. A period in progress meets the same part of the one before it. */
export function findComparedRanges(context: QuestionContext, periods: readonly Period[]): Ranges | undefined {
  const [later, earlier, extra] = [...addImpliedPeriod(context, periods)].sort((first, second) =>
    second.range.startDate.localeCompare(first.range.startDate),
  );
  if (!later || extra) return undefined;
  const precedingRange = findPrecedingRange(later, context);
  const isConsecutive =
    !earlier || (earlier.range.startDate === precedingRange?.startDate && earlier.length?.unit === later.length?.unit);
  const comparisonRange = isConsecutive ? precedingRange : earlier.range;
  return comparisonRange && { range: later.range, comparisonRange };
}
