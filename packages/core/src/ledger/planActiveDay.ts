import { getLocalDate, type Instant } from '@safi/core/calendar';
import type { AccountData, RecordChange } from '@safi/core/records';

/** Returns the change that counts the day of `now` toward the streak, or none when it already counts. */
export function planActiveDay(data: Pick<AccountData, 'ledger' | 'activeDays'>, now: Instant): RecordChange[] {
  const today = getLocalDate(now, data.ledger.timeZone);
  return data.activeDays.some(({ id }) => id === today) ? [] : [{ collection: 'activeDays', record: { id: today } }];
}
