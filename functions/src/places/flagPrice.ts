import { DAY_MS } from '@safi/core/calendar';
import { deriveId } from '@safi/core/records';

import type { CallableHandler } from '../shared/callableHandler';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { PRICE_FLAGS_PATH } from './priceFlags';
import { getReportKey, listCellKeys, listPriceReports } from './priceReports';

const FLAG_RATE_LIMIT: RateLimit = { name: 'flagPrice', maxRequestCount: 40, windowMs: DAY_MS };

export const flagPrice: CallableHandler<'flagPrice'> = async (request, { userId }, services) => {
  await enforceRateLimit(services, FLAG_RATE_LIMIT, userId);

  const { barcode, position, reportKey, isAbusive } = request;
  const reports = await listPriceReports(services.database, barcode, position);
  const report = reports.find((candidate) => getReportKey(candidate) === reportKey);
  // The author may have replaced the report since the lookup.
  if (!report) return {};

  await services.database.setDocument(`${PRICE_FLAGS_PATH}/${deriveId(userId, reportKey)}`, {
    userId,
    ownerId: report.userId,
    reportKey,
    isAbusive,
    names: [report.store, report.productName].filter(Boolean),
    cellKeys: listCellKeys(report),
  });
  return {};
};
