import { CALLABLES } from '@safi/core/api';
import { normalizeForSearch } from '@safi/core/language';
import { deriveId, instantSchema } from '@safi/core/records';
import type { Coordinates } from '@safi/core/reference';
import { z } from 'zod';

import type { ServerServices } from '../serverServices';
import type { Database, DocumentFilter } from '../shared/database';
import { deleteDocuments } from '../shared/deleteDocuments';
import { listValidDocuments } from '../shared/listValidDocuments';

export const PRICE_REPORTS_PATH = 'priceReports';
export const REPORT_RETENTION_DAY_COUNT = 90;

const CELL_OFFSETS = [-1, 0, 1];

/** No response may hold `userId` or `position`. */
const priceReportSchema = CALLABLES.reportPrice.request.extend({ reportedAt: instantSchema, userId: z.string() });
export type PriceReport = z.infer<typeof priceReportSchema>;

function getCellKey(barcode: string, latitude: number, longitude: number): string {
  return [barcode, Math.floor(latitude), Math.floor(longitude)].join('_');
}

/** A report is listed under its one-degree cell and the eight around it, so a search reads a single key. */
export function listCellKeys({ barcode, position: { latitude, longitude } }: PriceReport): string[] {
  return CELL_OFFSETS.flatMap((rowOffset) =>
    CELL_OFFSETS.map((columnOffset) => getCellKey(barcode, latitude + rowOffset, longitude + columnOffset)),
  );
}

export function getStoreKey({ store, position }: PriceReport): string {
  return [normalizeForSearch(store), position.latitude, position.longitude].join('_');
}

/** Unlike the document id, it does not derive from the author, so nobody can test a guessed user id against it. */
export function getReportKey({ barcode, store, reportedAt }: PriceReport): string {
  return deriveId(barcode, store, reportedAt);
}

export function buildCellFilter(barcode: string, { latitude, longitude }: Coordinates): DocumentFilter {
  return { field: 'cellKeys', operator: 'array-contains', value: getCellKey(barcode, latitude, longitude) };
}

export function listPriceReports(database: Database, barcode: string, position: Coordinates): Promise<PriceReport[]> {
  return listValidDocuments(database, priceReportSchema, PRICE_REPORTS_PATH, buildCellFilter(barcode, position));
}

export async function deletePriceReports({ database }: ServerServices, userId: string): Promise<void> {
  await deleteDocuments(database, PRICE_REPORTS_PATH, 'userId', userId);
}
