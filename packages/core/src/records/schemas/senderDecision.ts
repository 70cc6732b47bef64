import { z } from 'zod';

import { nameSchema, syncedRecordSchema } from './fields';

/** The user's answer to "Is this your bank?". Its `id` is a hash of the user id and the sender. */
export const senderDecisionSchema = syncedRecordSchema.extend({
  status: z.enum(['confirmed', 'muted']),
  /** Absent for a muted sender, whose name stays off the server. */
  sender: nameSchema.optional(),
});
export type SenderDecision = z.infer<typeof senderDecisionSchema>;
