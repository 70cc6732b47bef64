import { getLocalDate, type Instant } from '@safi/core/calendar';
import type { AccountData, RecordChange, SyncedRecord } from '@safi/core/records';

/** Returns the change that counts the day of `now` toward the streak, or none when it already counts. */
export function planActiveDay(data: Pick<AccountData, 'ledger' | 'activeDays'>, now: Instant): RecordChange[] {
  const today = getLocalDate(now, data.ledger.timeZone);
  return data.activeDays.some(({ id }) => id === today) ? [] : [{ collection: 'activeDays', record: { id: today } }];
}

/** Takes the day of `now` out of the streak when `undoChanges` revert the commit that earned it, and no entry followed. */
export function planRevokeActiveDay(
  data: AccountData,
  undoChanges: readonly RecordChange[],
  now: Instant,
): RecordChange[] {
  const today = getLocalDate(now, data.ledger.timeZone);
  const day = data.activeDays.find(({ id }) => id === today);
  if (!day) return [];
  const isRecent = ({ updatedAt }: SyncedRecord): boolean => updatedAt >= day.updatedAt;
  const recentRecords = [
    ...data.transactions.flatMap(({ records }) => records.filter(isRecent)),
    ...data.captures.flatMap(({ records }) => records.filter(isRecent)).filter(({ state }) => state !== 'pending'),
  ];
  const undoneIds = new Set(undoChanges.map(({ record }) => record.id));
  const isRevoked =
    recentRecords.some(({ updatedAt }) => updatedAt === day.updatedAt) &&
    recentRecords.every(({ id }) => undoneIds.has(id));
  return isRevoked ? [{ collection: 'activeDays', record: { ...day, deleted: true } }] : [];
}
