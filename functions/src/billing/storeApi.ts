import {
  billingPeriodSchema,
  instantSchema,
  renewalStatusSchema,
  storeNameSchema,
  type RenewalStatus,
} from '@safi/core/records';
import { z } from 'zod';

export const purchaseReferenceSchema = z.object({
  store: storeNameSchema,
  /** The App Store's original transaction id or Play's purchase token. Renewals keep it. */
  id: z.string(),
  isSandbox: z.boolean().optional(),
});
export type PurchaseReference = z.infer<typeof purchaseReferenceSchema>;

export const subscriptionStateSchema = z.object({
  period: billingPeriodSchema,
  /** `unpaid` never started; `suspended` (on hold or paused) can resume; `ended` expired or was refunded. */
  status: z.enum([...renewalStatusSchema.options, 'unpaid', 'suspended', 'ended', 'replaced']),
  /** Includes a grace period. After a refund it is the time of the refund. */
  endsAt: instantSchema,
});
export type SubscriptionState = z.infer<typeof subscriptionStateSchema>;

export interface StoreSubscription extends SubscriptionState {
  /** The token that the app passed to the store. A purchase made outside the app has none. */
  accountToken?: string;
  /** The `PurchaseReference.id` that this subscription superseded in an upgrade or downgrade. */
  replacedId?: string;
  /** Present while the store waits for an acknowledgement. */
  acknowledgePurchase?: () => Promise<void>;
}

/** One store's server side. Its methods reject with the `ApiError` `invalidPurchase` or `billingUnavailable`. */
export interface StoreApi {
  hasCredentials: () => boolean;
  readProof: (proof: string) => Promise<PurchaseReference>;
  /** Resolves to undefined for a valid notification that concerns no subscription. */
  readNotification: (body: unknown) => Promise<PurchaseReference | undefined>;
  /** Returns the current state, which a proof or a notification does not establish. */
  fetchSubscription: (reference: PurchaseReference) => Promise<StoreSubscription>;
}

export function grantsPro<State extends SubscriptionState>(state: State): state is State & { status: RenewalStatus } {
  return renewalStatusSchema.safeParse(state.status).success;
}
