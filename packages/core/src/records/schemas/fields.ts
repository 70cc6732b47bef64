import { isCurrencyCode, MAX_AMOUNT_MINOR } from '@safi/core/money';
import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
const MAX_FIELD_COUNT = 60;
/** The `deviceId` of a record that a Cloud Function wrote last. */
export const SERVER_DEVICE_ID = 'server';

/** An id is one segment of a Firestore path. */
export const idSchema = z.string().regex(/^[^/]{1,200}$/);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const instantSchema = z.int().min(0).max(Date.UTC(9999, 0));
export const localDateSchema = z.string().regex(/^\d{4}-\d{2}-\d{2}$/);
export const countrySchema = z.string().regex(/^[A-Z]{2}$/);
export const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/)
  .refine(isCurrencyCode);
export const decimalSchema = z.string().regex(/^\d{1,15}(\.\d{1,24})?$/);
export const signedMinorSchema = z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR);
export const nonNegativeMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);
export const positiveMinorSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);
/** Some banks show only the last two or three digits. */
export const last4Schema = z.string().regex(/^\d{2,4}$/);

/** The server copy also has `syncedAt`, which only the pull cursor reads. */
export const syncedRecordSchema = z.object({
  id: idSchema,
  createdBy: idSchema,
  updatedAt: instantSchema,
  deviceId: idSchema,
  deleted: z.boolean(),
  /** The newest `SCHEMA_VERSION` that has written the record. Absent in version 1. */
  schemaVersion: z.int().min(1).optional(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

const fieldEditSchema = z.object({ field: idSchema, editedAt: instantSchema });
export type FieldEdit = z.infer<typeof fieldEditSchema>;
/** When each field last changed. `applyChange` sets it; it is absent until the first edit. */
export const fieldEditsSchema = z.array(fieldEditSchema).max(MAX_FIELD_COUNT).optional();

export const ledgerRecordSchema = syncedRecordSchema.extend({ ledgerId: idSchema });
