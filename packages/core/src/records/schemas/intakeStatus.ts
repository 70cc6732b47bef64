import type { z } from 'zod';

import { instantSchema, syncedRecordSchema } from './fields';

/** Written only by the intake function. `id` is the user id. */
export const intakeStatusSchema = syncedRecordSchema.extend({
  tokenCreatedAt: instantSchema.optional(),
  lastReceivedAt: instantSchema.optional(),
  lastTestAt: instantSchema.optional(),
});
export type IntakeStatus = z.infer<typeof intakeStatusSchema>;
