import { z } from 'zod';

import { idSchema, instantSchema, MAX_NAME_LENGTH, syncedRecordSchema } from './fields';
import { alertNoticeSchema, parsedAlertSchema } from './parsedAlert';
import { transactionSchema } from './transaction';

export const MAX_ALERT_LENGTH = 4000;
export const MAX_OTHER_IMPORT_COUNT = 10;

/** The fields of a transaction that a matched capture can change. */
export const movementSchema = transactionSchema.pick({
  walletId: true,
  type: true,
  direction: true,
  amountMinor: true,
  currency: true,
  occurredAt: true,
  localDate: true,
  billedCurrency: true,
  billedMinor: true,
  feeMinor: true,
  fxRate: true,
  fxCurrency: true,
  counterpartWalletId: true,
  counterpartCurrency: true,
  counterpartAmountMinor: true,
  inferredWalletId: true,
  isOwnTransfer: true,
  isOwnByName: true,
  isRefund: true,
  refundOfId: true,
  merchant: true,
});
export type Movement = z.infer<typeof movementSchema>;

export const captureSchema = syncedRecordSchema.extend({
  channel: z.enum(['sms', 'notification', 'share', 'import']),
  /** What the other texts of its paste showed, so that parsing it again gives the same date. */
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  rawText: z.string().min(1).max(MAX_ALERT_LENGTH),
  /** A sender id or an Android package. May be empty. */
  sender: z.string().max(MAX_NAME_LENGTH),
  /** For a statement row, an instant on the row's date. */
  receivedAt: instantSchema,
  /** When a delayed text reached the phone, which can be the only time that the SMS inbox has. */
  deliveredAt: instantSchema.optional(),
  /** Where the phone read the text. Absent for the intake URL, a paste and a statement. */
  deviceSource: z.enum(['queue', 'history']).optional(),
  /** An iPhone automation delivered the same text again within seconds. */
  hasRepeatedRun: z.boolean().optional(),
  importId: idSchema.optional(),
  /** The latest other imports whose files list this row too. */
  otherImportIds: z.array(idSchema).max(MAX_OTHER_IMPORT_COUNT).optional(),
  /** The row of another file that this row may repeat. */
  possibleOriginalId: idSchema.optional(),
  /** Absent when the text could not be read. */
  parsed: parsedAlertSchema.optional(),
  /** Set in place of `parsed` for an `informational` capture, which has no banner, inbox row or quota. */
  notice: alertNoticeSchema.optional(),
  confidence: z.number().min(0).max(1),
  /** The parser and the server's patterns that last read the text. Absent means 0. */
  parserVersion: z.int().min(0).optional(),
  patternsVersion: z.int().min(0).optional(),

  /** A `merged` capture repeats the capture `duplicateOfId`, and is posted, undone or discarded through it. */
  state: z.enum(['pending', 'posted', 'discarded', 'failed', 'merged', 'informational']),
  duplicateOfId: idSchema.optional(),
  /** The wallet that it was posted or imported to. A waiting or informational text has it once it is certain. */
  walletId: idSchema.optional(),
  /** The transaction that it created or was matched to. */
  transactionId: idSchema.optional(),
  /** The matched transaction's fields before this capture changed them. */
  previousMovement: movementSchema.optional(),
  /** Set by Undo and by AI parsing: only the user posts it. */
  isAutoPostBlocked: z.boolean().optional(),
  /** The user said that it is a payment of its own. */
  isMatchRejected: z.boolean().optional(),
  /** The user has not said yet that the sender is their bank. See `isLocalOnlyRecord`. */
  isSenderUnconfirmed: z.boolean().optional(),
  /** Set by `applyChange` on an unconfirmed capture that the server may hold, so that its changes still sync. */
  hasServerCopy: z.boolean().optional(),

  countsTowardQuota: z.boolean(),
  /** The calendar month whose quota it counts toward. Defaults to the month of `receivedAt`. */
  quotaMonth: z
    .string()
    .regex(/^\d{4}-\d{2}$/)
    .optional(),
});
export type Capture = z.infer<typeof captureSchema>;
