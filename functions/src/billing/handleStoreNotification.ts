import { ApiError } from '@safi/core/api';
import type { StoreName } from '@safi/core/records';

import type { ServerServices } from '../serverServices';
import { syncPurchase } from './syncPurchase';

/** Only `failed` can succeed when the store delivers the notification again. */
export type NotificationOutcome = 'handled' | 'invalid' | 'failed';

export async function handleStoreNotification(
  services: ServerServices,
  store: StoreName,
  body: unknown,
): Promise<NotificationOutcome> {
  try {
    const reference = await services.stores[store].readNotification(body);
    if (reference) await syncPurchase(services, reference);
    return 'handled';
  } catch (error) {
    services.logFailure('handleStoreNotification', error);
    return error instanceof ApiError && error.code === 'invalidPurchase' ? 'invalid' : 'failed';
  }
}
