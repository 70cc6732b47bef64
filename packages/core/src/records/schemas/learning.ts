import { z } from 'zod';

import { currencySchema, idSchema, MAX_NAME_LENGTH, nameSchema, syncedRecordSchema } from './fields';
import { directionSchema, transactionTypeSchema } from './transaction';

const merchantCorrectionSchema = z.object({
  displayName: nameSchema.optional(),
  categoryId: idSchema.optional(),
  walletId: idSchema.optional(),
});

/** The user's correction for one merchant, which later captures follow. */
export const merchantRuleSchema = syncedRecordSchema.extend({
  merchantKey: nameSchema,
  /** The name as the bank states it. */
  merchant: nameSchema.optional(),
  ...merchantCorrectionSchema.shape,
  /** The capture whose correction last changed the rule. Undoing that capture restores `previous`. */
  captureId: idSchema.optional(),
  /** Absent when `captureId` created the rule. */
  previous: merchantCorrectionSchema.optional(),
  /** `merchant` is a bank's spelling of the user's own name. */
  isOwnName: z.boolean().optional(),
});
export type MerchantRule = z.infer<typeof merchantRuleSchema>;

/** The user's answer to a matcher's question, which decides every case with the same `kind` and subject. */
export const matchAnswerSchema = syncedRecordSchema.extend({
  kind: z.enum([
    'ownName',
    'duplicate',
    'transfer',
    'repaymentSource',
    'direction',
    'wallet',
    'scheduled',
    'loan',
    'dueNotice',
    'member',
    'sharedBill',
  ]),
  /** `ask` is a `direction` that the balances have shown only once. */
  verdict: z.enum(['same', 'ask', 'separate']),
  /** What the user chose where the question offered several records, such as a wallet or a plan. */
  targetId: idSchema.optional(),
  /** The counterparty or sender as the bank states it, for display. */
  label: nameSchema.optional(),
  /** The capture whose acceptance gave the answer. Undoing that capture deletes the answer. */
  captureId: idSchema.optional(),
});
export type MatchAnswer = z.infer<typeof matchAnswerSchema>;

/** A format that the user taught for one sender: the word before each field. */
export const senderFormatSchema = syncedRecordSchema.extend({
  sender: z.string().max(MAX_NAME_LENGTH),
  amountPrefix: z.string().max(MAX_NAME_LENGTH),
  /** Selects the field where several tokens follow the same word. */
  amountIndex: z.int().min(0),
  merchantPrefix: z.string().max(MAX_NAME_LENGTH).optional(),
  merchantIndex: z.int().min(0).optional(),
  /** The word after the merchant. Absent when no word follows it directly. */
  merchantSuffix: z.string().max(MAX_NAME_LENGTH).optional(),
  /** A hash of the sample's fixed words, which distinguishes a sender's formats when their prefixes are equal. */
  wordingHash: idSchema,
  currency: currencySchema,
  type: transactionTypeSchema.exclude(['adjustment']),
  direction: directionSchema,
});
export type SenderFormat = z.infer<typeof senderFormatSchema>;

/** A merchant whose transactions the user does not want flagged. */
export const normalMerchantSchema = syncedRecordSchema.extend({ merchantKey: nameSchema, name: nameSchema });
