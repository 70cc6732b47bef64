import { getMonth, type LocalDate } from '@safi/core/calendar';

import { useFormatter } from '@/i18n';
import { useToday } from '@/session';

/** Returns a formatter that gives "June" in the current year and "June 2029" in any other. */
export function useFormatDueMonth(): (date: LocalDate) => string {
  const { formatMonth } = useFormatter();
  const currentYear = useToday().slice(0, 4);
  return (date) => formatMonth(getMonth(date), date.startsWith(currentYear) ? 'long' : 'full');
}
