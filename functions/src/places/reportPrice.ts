import { addDays, DAY_MS, getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import { deriveId } from '@safi/core/records';

import type { CallableHandler } from '../shared/callableHandler';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { getStoreKey, listCellKeys, PRICE_REPORTS_PATH, REPORT_RETENTION_DAY_COUNT } from './priceReports';

export const REPORT_RATE_LIMIT: RateLimit = { name: 'reportPrice', maxRequestCount: 40, windowMs: DAY_MS };

/** A shopper may report from home. Up to latitude 74°, a cell exceeds the 3 km² that Google Play calls precise. */
const GRID_STEP_DEGREES = 0.03;

function snapToGrid(degrees: number): number {
  return Number((Math.round(degrees / GRID_STEP_DEGREES) * GRID_STEP_DEGREES).toFixed(2));
}

/** A time zone moves the phone's date by at most a day. Any other `statedDate` is replaced by the UTC date. */
function resolveReportDate(statedDate: LocalDate, now: Instant): LocalDate {
  const utcDate = getLocalDate(now, 'UTC');
  return [addDays(utcDate, -1), addDays(utcDate, 1)].includes(statedDate) ? statedDate : utcDate;
}

export const reportPrice: CallableHandler<'reportPrice'> = async (request, { userId }, services) => {
  await enforceRateLimit(services, REPORT_RATE_LIMIT, userId);

  const now = services.getNow();
  const report = {
    ...request,
    position: { latitude: snapToGrid(request.position.latitude), longitude: snapToGrid(request.position.longitude) },
    observedOn: resolveReportDate(request.observedOn, now),
    reportedAt: now,
    userId,
  };
  const reportId = deriveId(userId, report.barcode, getStoreKey(report));
  await services.database.setDocument(`${PRICE_REPORTS_PATH}/${reportId}`, {
    ...report,
    cellKeys: listCellKeys(report),
    // A TTL policy in firestore.indexes.json deletes the report after `deleteAt`.
    deleteAt: new Date(now + REPORT_RETENTION_DAY_COUNT * DAY_MS),
  });
  return {};
};
