import { DAY_MS, type Instant } from '@safi/core/calendar';
import { splitIntoChunks } from '@safi/core/primitives';

import type { ServerServices } from '../serverServices';
import { listValidDocuments } from '../shared/listValidDocuments';
import { PURCHASES_PATH, purchaseSchema, type Purchase } from './billingDocuments';
import { grantsPro } from './storeApi';
import { syncPurchase } from './syncPurchase';

const CONCURRENT_REQUEST_COUNT = 10;
/** After this time the App Store stops retrying a payment and Play stops accepting the purchase token. */
const RECOVERY_WINDOW_MS = 60 * DAY_MS;

function isRecheckDue(purchase: Purchase, now: Instant): boolean {
  if (now - purchase.endsAt > RECOVERY_WINDOW_MS) return false;
  const isRenewalOverdue = grantsPro(purchase) && purchase.endsAt <= now;
  return isRenewalOverdue || now - purchase.checkedAt >= DAY_MS;
}

/** Recovers from missed notifications. The oldest checks go first, so a run that times out starves no purchase. */
export async function recheckPurchases(services: ServerServices): Promise<void> {
  const filter = { field: 'isOpen', operator: '==', value: true } as const;
  const duePurchases = (await listValidDocuments(services.database, purchaseSchema, PURCHASES_PATH, filter))
    .filter((purchase) => isRecheckDue(purchase, services.getNow()))
    .sort((first, second) => first.checkedAt - second.checkedAt);

  const logFailure = (error: unknown): void => services.logFailure('recheckPurchases', error);
  for (const chunk of splitIntoChunks(duePurchases, CONCURRENT_REQUEST_COUNT)) {
    await Promise.all(chunk.map(({ reference }) => syncPurchase(services, reference).catch(logFailure)));
  }
}
