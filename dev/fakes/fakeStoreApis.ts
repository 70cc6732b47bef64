import { DAY_MS, type Instant } from '@safi/core/calendar';
import { billingPeriodSchema, type BillingPeriod, type StoreName } from '@safi/core/records';

import type { StoreApi } from '../../functions/src/billing/storeApi';

const DAY_COUNTS: Record<BillingPeriod, number> = { monthly: 30, yearly: 365 };

/** A fake proof describes its purchase, so the fake store and the fake verifier can run in separate processes. */
export function createFakeProof(period: BillingPeriod, accountToken = '', replacedProof = ''): string {
  return [period, accountToken, encodeURIComponent(replacedProof), crypto.randomUUID()].join(':');
}

function createFakeStoreApi(store: StoreName, getNow: () => Instant): StoreApi {
  return {
    hasCredentials: () => true,
    readProof: (proof) => Promise.resolve({ store, id: proof }),
    readNotification: () => Promise.resolve(undefined),
    fetchSubscription({ id }) {
      const [periodName, accountToken, replacedProof] = id.split(':');
      const period = billingPeriodSchema.parse(periodName);
      const replacedId = replacedProof ? decodeURIComponent(replacedProof) : undefined;
      // A replacement keeps the renewal date of the purchase that it replaces.
      const paidPeriod = billingPeriodSchema.parse((replacedId ?? id).split(':')[0]);
      const endsAt = getNow() + DAY_COUNTS[paidPeriod] * DAY_MS;
      return Promise.resolve({ period, status: 'renewing', endsAt, accountToken, replacedId });
    },
  };
}

/** Reports every proof of the fake store as a subscription whose period has just begun. */
export function createFakeStoreApis(getNow: () => Instant): Record<StoreName, StoreApi> {
  return { appStore: createFakeStoreApi('appStore', getNow), playStore: createFakeStoreApi('playStore', getNow) };
}
