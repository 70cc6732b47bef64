import { getPeriod, shiftPeriod, type DateRange } from '@safi/core/calendar';

import { hasHistoryFor } from '../../reportRange';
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
  const { monthStartDay } = data.ledger;
  const isToday = isSameRange(range, { startDate: today, endDate: today });
  const hasStarted = range.startDate <= today;
  return {
    none: false,
    today: isToday,
    present: isToday || isSameRange(range, getPeriod(today, monthStartDay)),
    month: hasStarted && isSameRange(range, getPeriod(range.startDate, monthStartDay)),
    past: hasStarted,
    future: range.endDate >= today,
  }[tense];
}

/** Returns the last three complete months that have records, else the current one. */
export function getAverageRange({ data, today }: QuestionContext): DateRange {
  const period = getPeriod(today, data.ledger.monthStartDay);
  const first = AVERAGE_PERIOD_OFFSETS.map((offset) => shiftPeriod(period, offset)).find((range) =>
    hasHistoryFor(data, range),
  );
  return first ? { startDate: first.startDate, endDate: shiftPeriod(period, -1).endDate } : period;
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
  const precedingRange = findPrecedingRange(later, context.today);
  const isConsecutive =
    !earlier || (earlier.range.startDate === precedingRange?.startDate && earlier.length?.unit === later.length?.unit);
  const comparisonRange = isConsecutive ? precedingRange : earlier.range;
  return comparisonRange && { range: later.range, comparisonRange };
}
