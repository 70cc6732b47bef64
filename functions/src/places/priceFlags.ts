import { groupBy } from '@safi/core/primitives';
import type { Coordinates } from '@safi/core/reference';
import { z } from 'zod';

import type { ServerServices } from '../serverServices';
import type { Database } from '../shared/database';
import { deleteDocuments } from '../shared/deleteDocuments';
import { listValidDocuments } from '../shared/listValidDocuments';
import { buildCellFilter, getReportKey, listPriceReports, type PriceReport } from './priceReports';

export const PRICE_FLAGS_PATH = 'priceFlags';

/** A price that this many users call abusive is hidden from everyone. */
const ABUSE_THRESHOLD = 3;

/** `ownerId` is the author of the flagged report. */
const priceFlagSchema = z.object({ ownerId: z.string(), reportKey: z.string(), isAbusive: z.boolean() });

/** Returns the reports around `position` that no flag hides from `userId`. */
export async function listVisibleReports(
  database: Database,
  { barcode, position }: { barcode: string; position: Coordinates },
  userId: string,
): Promise<PriceReport[]> {
  const [reports, areaFlags, ownFlags] = await Promise.all([
    listPriceReports(database, barcode, position),
    listValidDocuments(database, priceFlagSchema, PRICE_FLAGS_PATH, buildCellFilter(barcode, position)),
    listValidDocuments(database, priceFlagSchema, PRICE_FLAGS_PATH, { field: 'userId', operator: '==', value: userId }),
  ]);
  const hiddenAuthorIds = new Set(ownFlags.map(({ ownerId }) => ownerId));
  const abuseFlags = groupBy(
    areaFlags.filter(({ isAbusive }) => isAbusive),
    ({ reportKey }) => reportKey,
  );
  return reports
    .filter((report) => !hiddenAuthorIds.has(report.userId))
    .filter((report) => (abuseFlags.get(getReportKey(report))?.length ?? 0) < ABUSE_THRESHOLD);
}

/** Deletes the flags that `userId` set, and those on that user's reports. */
export async function deletePriceFlags({ database }: ServerServices, userId: string): Promise<void> {
  await deleteDocuments(database, PRICE_FLAGS_PATH, 'userId', userId);
  await deleteDocuments(database, PRICE_FLAGS_PATH, 'ownerId', userId);
}
