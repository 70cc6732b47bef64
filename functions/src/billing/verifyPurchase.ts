import { ApiError } from '@safi/core/api';
import { HOUR_MS } from '@safi/core/calendar';

import type { CallableHandler } from '../shared/callableHandler';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { grantsPro } from './storeApi';
import { syncPurchase } from './syncPurchase';

const VERIFICATION_LIMIT: RateLimit = { name: 'verifyPurchase', maxRequestCount: 60, windowMs: HOUR_MS };

export const verifyPurchase: CallableHandler<'verifyPurchase'> = async ({ store, proof }, { userId }, services) => {
  await enforceRateLimit(services, VERIFICATION_LIMIT, userId);
  const reference = await services.stores[store].readProof(proof);
  const purchase = await syncPurchase(services, reference, userId);

  if (!purchase || !grantsPro(purchase)) return { isActive: false };
  if (purchase.userId !== userId) throw new ApiError('purchaseOwnedByOtherAccount');
  return { isActive: true };
};
