import { hasPro } from '@safi/core/account';
import { getLocalDate, getMonth, type Instant, type Month } from '@safi/core/calendar';
import { groupBy, sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartition,
} from '@safi/core/records';

import { isPastText } from './captureFields';

export const FREE_CAPTURE_LIMIT = 25;

export interface QuotaUsage {
  usedCount: number;
  /** Infinity with Pro. */
  remainingCount: number;
}

export function getCalendarMonth(instant: Instant, timeZone: string): Month {
  return getMonth(getLocalDate(instant, timeZone));
}

/** Returns the month whose quota `capture` counts toward, if any. */
export function getQuotaMonth(capture: Draft<Capture> | undefined, timeZone: string): Month | undefined {
  if (!capture?.countsTowardQuota) return undefined;
  return capture.quotaMonth ?? getCalendarMonth(capture.receivedAt, timeZone);
}

const groupByQuotaMonth = memoizeByPartition(({ records }: MonthPartition<Capture>, timeZone: string) =>
  groupBy(
    records.filter(({ countsTowardQuota }) => countsTowardQuota),
    (capture) => getQuotaMonth(capture, timeZone),
  ),
);

export function countQuotaUsage(data: Pick<AccountData, 'captures' | 'ledger'>, month: Month): number {
  return sumBy(
    data.captures,
    (partition) => groupByQuotaMonth(partition, data.ledger.timeZone).get(month)?.length ?? 0,
  );
}

/** Returns the usage in the calendar month of `now`. */
export function getQuotaUsage(
  data: Pick<AccountData, 'captures' | 'ledger' | 'entitlement'>,
  now: Instant,
): QuotaUsage {
  const usedCount = countQuotaUsage(data, getCalendarMonth(now, data.ledger.timeZone));
  return { usedCount, remainingCount: hasPro(data, now) ? Infinity : Math.max(0, FREE_CAPTURE_LIMIT - usedCount) };
}

/** Statement rows and past texts are exempt, as is an unreadable text (confidence 0) that the user enters by hand. */
export function isQuotaExempt({ profile }: Pick<AccountData, 'profile'>, capture: Draft<Capture>): boolean {
  return capture.channel === 'import' || capture.confidence === 0 || isPastText(capture, profile.createdAt);
}
