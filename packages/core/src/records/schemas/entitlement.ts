import { z } from 'zod';

import { idSchema, instantSchema, syncedRecordSchema } from './fields';

export const storeNameSchema = z.enum(['appStore', 'playStore']);
export type StoreName = z.infer<typeof storeNameSchema>;

export const billingPeriodSchema = z.enum(['monthly', 'yearly']);
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;

/** The states of a subscription that grant Pro. In `gracePeriod` the store is retrying a failed payment. */
export const renewalStatusSchema = z.enum(['renewing', 'cancelled', 'gracePeriod']);
export type RenewalStatus = z.infer<typeof renewalStatusSchema>;

const storeSubscriptionSchema = z.object({
  store: storeNameSchema,
  period: billingPeriodSchema,
  status: renewalStatusSchema,
  endsAt: instantSchema,
  /** True when another subscription of the same account also renews. */
  isBilledTwice: z.boolean(),
});

/** Written only by the server. `id` is the user id. An account without one is on the free plan. */
export const entitlementSchema = syncedRecordSchema.extend({
  plan: z.enum(['free', 'pro']),
  proExpiresAt: instantSchema.optional(),
  /** For display only: `plan` and `proExpiresAt` decide access. */
  subscription: storeSubscriptionSchema.optional(),
  activeDeviceId: idSchema.optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
