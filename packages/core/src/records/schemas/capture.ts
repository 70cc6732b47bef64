import { z } from 'zod';

import { idSchema, instantSchema, MAX_NAME_LENGTH, syncedRecordSchema } from './fields';
import { parsedAlertSchema } from './parsedAlert';

export const MAX_ALERT_LENGTH = 4000;

export const captureSchema = syncedRecordSchema.extend({
  channel: z.enum(['sms', 'notification', 'share', 'import']),
  rawText: z.string().min(1).max(MAX_ALERT_LENGTH),
  /** A sender id or an Android package. May be empty. */
  sender: z.string().max(MAX_NAME_LENGTH),
  receivedAt: instantSchema,
  /** Absent when the text could not be read. */
  parsed: parsedAlertSchema.optional(),
  confidence: z.number().min(0).max(1),
  state: z.enum(['pending', 'posted', 'discarded', 'failed']),
  transactionId: idSchema.optional(),
  countsTowardQuota: z.boolean(),
});
export type Capture = z.infer<typeof captureSchema>;
