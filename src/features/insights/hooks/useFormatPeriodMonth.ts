import { addDays, getMonth, type DateRange } from '@safi/core/calendar';

import { useFormatter } from '@/i18n';

const HALF_MONTH_DAY_COUNT = 15;

/** Returns a function that names a budget period after the month that holds most of it. */
export function useFormatPeriodMonth(): (period: DateRange) => string {
  const { formatMonth } = useFormatter();
  return ({ startDate }) => formatMonth(getMonth(addDays(startDate, HALF_MONTH_DAY_COUNT)), 'short');
}
