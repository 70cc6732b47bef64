import { z } from 'zod';

import { idSchema, instantSchema, syncedRecordSchema } from './fields';

/** Written only by the server. `id` is the user id. An account without one is on the free plan. */
export const entitlementSchema = syncedRecordSchema.extend({
  plan: z.enum(['free', 'pro']),
  proExpiresAt: instantSchema.optional(),
  activeDeviceId: idSchema.optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
