import { getInstant, type Instant, type LocalDate } from '@safi/core/calendar';
import { padNumber } from '@safi/core/primitives';

const CLOCK = '([01]?\\d|2[0-3]):([0-5]\\d)(?::([0-5]\\d))?(?:\\.\\d+)?';
const TIME = new RegExp(`^${CLOCK} ?([ap]m)?(z|[-+][01]\\d:[0-5]\\d)?$`, 'i');

/** A time with an offset is absolute. One without is in `timeZone`, and a row without a time is at noon. */
export function getEntryInstant(date: LocalDate, timeText: string, timeZone: string): Instant {
  const [, hourText, minute, second = '00', period, offset] = TIME.exec(timeText.toUpperCase()) ?? [];
  if (!hourText) return getInstant(date, '12:00', timeZone);
  const hour = period ? (Number(hourText) % 12) + (period === 'PM' ? 12 : 0) : Number(hourText);
  const time = `${padNumber(hour)}:${minute}:${second}`;
  return Math.max(0, offset ? Date.parse(`${date}T${time}${offset}`) : getInstant(date, time, timeZone));
}
