import { countPeriodsPerYear, type DateRange, type LocalDate } from '@safi/core/calendar';
import { buildScheduleFields, getPayPeriod, getPaySchedule, getRangeTotals } from '@safi/core/ledger';
import { getCurrencyExponent, MAX_AMOUNT_MINOR } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { getSpentAmount } from './budgetProgress';
import { hasHistoryFor } from './periods';

const SIGNIFICANT_DIGIT_COUNT = 2;

export interface LimitSuggestion {
  limitMinor: number;
  /** The periods that `limitMinor` is the average of, oldest first. */
  history: { period: DateRange; spentMinor: number }[];
}

function roundUpLimit(amountMinor: number, currency: string): number {
  const droppedDigitCount = String(amountMinor).length - SIGNIFICANT_DIGIT_COUNT;
  const stepMinor = 10 ** Math.max(droppedDigitCount, getCurrencyExponent(currency));
  return Math.min(Math.ceil(amountMinor / stepMinor) * stepMinor, MAX_AMOUNT_MINOR);
}

/** Suggests a limit for `categoryId`, or a target, from the last three months' complete periods with spending. */
export function suggestLimit(data: AccountData, today: LocalDate, categoryId?: string): LimitSuggestion | undefined {
  const schedule = getPaySchedule(data.ledger);
  // Periods of an earlier schedule have another length, so the history is divided by the present one.
  const regrouped = { ...data, ledger: { ...data.ledger, ...buildScheduleFields(schedule) } };
  const periodCount = Math.floor(countPeriodsPerYear(schedule) / 4);
  const periods = Array.from({ length: periodCount }, (_, index) =>
    getPayPeriod(regrouped, today, index - periodCount),
  );
  const history = periods.flatMap((period) => {
    const totals = getRangeTotals(data, period, 'budget');
    const isComplete = totals.spentMinor > 0 && hasHistoryFor(data, period);
    return isComplete ? [{ period, spentMinor: getSpentAmount(totals, categoryId) }] : [];
  });
  const totalMinor = sumBy(history, ({ spentMinor }) => spentMinor);
  if (totalMinor <= 0) return undefined;
  return { limitMinor: roundUpLimit(Math.ceil(totalMinor / history.length), data.ledger.currency), history };
}
