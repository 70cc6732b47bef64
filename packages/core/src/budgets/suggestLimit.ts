import { addDays, type DateRange, type LocalDate } from '@safi/core/calendar';
import { getPayPeriod, getRangeTotals } from '@safi/core/ledger';
import { getCurrencyExponent, MAX_AMOUNT_MINOR } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import { getSpentAmount } from './budgetProgress';
import { findFirstTransactionDate } from './periods';

const PERIOD_OFFSETS = [-3, -2, -1];
/** A period whose records begin later than this is incomplete and would lower the average. */
const MAX_UNRECORDED_DAY_COUNT = 7;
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

/** Suggests a limit for `categoryId`, or a monthly target, from up to three complete periods with spending. */
export function suggestLimit(data: AccountData, today: LocalDate, categoryId?: string): LimitSuggestion | undefined {
  const firstDate = findFirstTransactionDate(data) ?? today;
  const history = PERIOD_OFFSETS.flatMap((offset) => {
    const period = getPayPeriod(data, today, offset);
    const totals = getRangeTotals(data, period, 'budget');
    const isComplete = totals.spentMinor > 0 && firstDate <= addDays(period.startDate, MAX_UNRECORDED_DAY_COUNT);
    return isComplete ? [{ period, spentMinor: getSpentAmount(totals, categoryId) }] : [];
  });
  const totalMinor = sumBy(history, ({ spentMinor }) => spentMinor);
  if (totalMinor <= 0) return undefined;
  return { limitMinor: roundUpLimit(Math.ceil(totalMinor / history.length), data.ledger.currency), history };
}
