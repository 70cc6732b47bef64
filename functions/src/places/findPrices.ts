import { addDays, getLocalDate, HOUR_MS, type LocalDate } from '@safi/core/calendar';
import { SEARCH_RADIUS_KM, type PriceQuote } from '@safi/core/places';
import type { Coordinates } from '@safi/core/reference';

import type { CallableHandler } from '../shared/callableHandler';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { MAX_QUOTE_COUNT } from './catalogs';
import { listVisibleReports } from './priceFlags';
import { getReportKey, getStoreKey, REPORT_RETENTION_DAY_COUNT, type PriceReport } from './priceReports';
import { calculateDistanceKm } from './spatialIndex';

const LOOKUP_RATE_LIMIT: RateLimit = { name: 'findPrices', maxRequestCount: 300, windowMs: HOUR_MS };
const MAX_CATALOG_AGE_DAY_COUNT = 365;

type NearbyReport = PriceReport & { distanceKm: number };

/** Returns the latest report of each store near `position`, nearest first. */
function selectNearbyReports(reports: PriceReport[], position: Coordinates, earliestDate: LocalDate): NearbyReport[] {
  const recentReports = reports
    .filter(({ observedOn }) => observedOn >= earliestDate)
    .sort((first, second) => first.reportedAt - second.reportedAt);
  const latestByStore = new Map(recentReports.map((report) => [getStoreKey(report), report]));
  return [...latestByStore.values()]
    .map((report) => ({ ...report, distanceKm: calculateDistanceKm(position, report.position) }))
    .filter(({ distanceKm }) => distanceKm <= SEARCH_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_QUOTE_COUNT);
}

function toQuote({ store, amountMinor, currency, observedOn, isCityCenter, distanceKm }: NearbyReport): PriceQuote {
  const quote = { store, amountMinor, currency, observedOn, source: 'shopper' } as const;
  return isCityCenter ? quote : { ...quote, distanceKm };
}

export const findPrices: CallableHandler<'findPrices'> = async ({ barcode, position }, { userId }, services) => {
  await enforceRateLimit(services, LOOKUP_RATE_LIMIT, userId);

  const today = getLocalDate(services.getNow(), 'UTC');
  const catalogResult = services.catalogs.findPrices(barcode, position, addDays(today, -MAX_CATALOG_AGE_DAY_COUNT));
  const storedReports = await listVisibleReports(services.database, { barcode, position }, userId);
  const reports = selectNearbyReports(storedReports, position, addDays(today, -REPORT_RETENTION_DAY_COUNT));
  const namingReport = catalogResult.productName ? undefined : reports.find(({ productName }) => productName);
  const getFlaggableKey = (report: PriceReport): string | undefined =>
    report.userId === userId ? undefined : getReportKey(report);
  return {
    catalogSource: catalogResult.catalogSource,
    productName: catalogResult.productName ?? namingReport?.productName,
    productReportKey: namingReport && getFlaggableKey(namingReport),
    quotes: [
      ...catalogResult.quotes,
      ...reports.map((report) => ({ ...toQuote(report), reportKey: getFlaggableKey(report) })),
    ],
  };
};
