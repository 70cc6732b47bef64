import { z } from 'zod';

import {
  currencySchema,
  idSchema,
  instantSchema,
  last4Schema,
  nameSchema,
  positiveMinorSchema,
  signedMinorSchema,
} from './fields';
import { directionSchema, transactionTypeSchema } from './transaction';

const moneySchema = z.object({ amountMinor: signedMinorSchema, currency: currencySchema });

const alertFieldSchema = z.enum([
  'amount',
  'billed',
  'fee',
  'last4',
  'merchant',
  'balance',
  'availableLimit',
  'reference',
  'time',
]);
export type AlertField = z.infer<typeof alertFieldSchema>;

/** The transaction that a bank text or a statement row states. */
export const parsedAlertSchema = z.object({
  direction: directionSchema,
  type: transactionTypeSchema.exclude(['adjustment']),
  /** The original amount, without a stated fee. */
  amountMinor: positiveMinorSchema,
  currency: currencySchema,
  billed: moneySchema.optional(),
  fee: moneySchema.optional(),
  /** The user's own card or account. */
  last4: last4Schema.optional(),
  /** The other account that a transfer names. */
  counterpartLast4: last4Schema.optional(),
  /** The display name of the merchant or the other person. */
  merchant: nameSchema.optional(),
  balance: moneySchema.optional(),
  availableLimit: moneySchema.optional(),
  reference: nameSchema.optional(),
  /** Absent when the text states no date. */
  occurredAt: instantSchema.optional(),
  institutionId: idSchema.optional(),
  /** A built-in category that the wording implies, such as salary or fees. */
  categoryId: idSchema.optional(),
  isRefund: z.boolean().optional(),
  isCardRepayment: z.boolean().optional(),
  isCashDeposit: z.boolean().optional(),
  /** The text says that an account was debited, and not what for. */
  isBareDebit: z.boolean().optional(),
  /** The text calls the user's card a credit card. */
  isCreditCard: z.boolean().optional(),
  /** Where each field is in the original text. */
  spans: z.array(z.object({ field: alertFieldSchema, start: z.int().min(0), end: z.int().min(0) })).max(12),
});
export type ParsedAlert = z.infer<typeof parsedAlertSchema>;
