import { getDayOfMonth, type DateRange } from '@safi/core/calendar';

import { useFormatter } from '@/i18n';

/** Formats "25 Nov – 24 Dec" in any year, for labels with no room for the years that `formatDateRange` can add. */
export function useFormatPeriod(): (period: DateRange) => string {
  const { formatMonth } = useFormatter();
  return ({ startDate, endDate }) =>
    [startDate, endDate].map((date) => `${getDayOfMonth(date)} ${formatMonth(date, 'short')}`).join(' – ');
}
