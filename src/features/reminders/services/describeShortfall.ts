import type { LocalDate } from '@safi/core/calendar';
import type { Shortfall } from '@safi/core/home';

import type { MessageContext } from './reminder';

/** Returns the warning for the brief of `briefDate`, if the shortfall has not passed by then. It states no amount. */
export function describeShortfall(
  shortfall: Shortfall | undefined,
  briefDate: LocalDate,
  { t, formatter }: MessageContext,
): string[] {
  if (!shortfall || shortfall.date < briefDate) return [];
  return [t('ahead.shortfall.brief', { date: formatter.formatDate(shortfall.date) })];
}
