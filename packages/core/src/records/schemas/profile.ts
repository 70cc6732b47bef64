import { z } from 'zod';

import {
  countrySchema,
  fieldEditsSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  syncedRecordSchema,
} from './fields';

export const MAX_PINNED_TOOL_COUNT = 7;

export const languageSchema = z.enum(['en', 'ar']);
export type Language = z.infer<typeof languageSchema>;

/** `id` is the user id. The main currency and month start are on the personal ledger. */
export const profileSchema = syncedRecordSchema.extend({
  email: z.string().max(320),
  displayName: z.string().max(MAX_NAME_LENGTH),
  language: languageSchema,
  country: countrySchema,
  createdAt: instantSchema,
  autoPost: z.boolean(),
  biometricLock: z.boolean(),
  isBriefEnabled: z.boolean(),
  briefTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  /** Absent until the user edits the pins. */
  pinnedTools: z.array(idSchema).max(MAX_PINNED_TOOL_COUNT).optional(),
  fieldEdits: fieldEditsSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** A day on which the user logged or reviewed a transaction. `id` is the local date. */
export const activeDaySchema = syncedRecordSchema;
export type ActiveDay = z.infer<typeof activeDaySchema>;
