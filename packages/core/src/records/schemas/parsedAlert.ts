import { z } from 'zod';

import {
  currencySchema,
  idSchema,
  instantSchema,
  last4Schema,
  localDateSchema,
  nameSchema,
  noteSchema,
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
  /** The card's whole limit. `availableLimit` is its unused part. */
  creditLimit: moneySchema.optional(),
  reference: nameSchema.optional(),
  /** The note column of a statement row. */
  note: noteSchema.optional(),
  /** Absent when the text states no date. */
  occurredAt: instantSchema.optional(),
  institutionId: idSchema.optional(),
  /** A built-in category that the wording implies, such as salary or fees. */
  categoryId: idSchema.optional(),
  /** The balances showed `direction`, which is the opposite of the parser's reading. */
  isReversed: z.boolean().optional(),
  isRefund: z.boolean().optional(),
  isCardRepayment: z.boolean().optional(),
  isCashDeposit: z.boolean().optional(),
  /** The text says that an account was debited, and not what for. */
  isBareDebit: z.boolean().optional(),
  /** The text calls the user's card a credit card. */
  isCreditCard: z.boolean().optional(),
  /** The text calls the user's card a debit or prepaid card, or names a debit scheme such as mada. */
  isDebitCard: z.boolean().optional(),
  /** A card authorization, or with `isRefund` its release. The final charge can have a text of its own. */
  isHold: z.boolean().optional(),
  /** Only the direction keeps the confidence below the auto-post threshold. */
  isDirectionUnsure: z.boolean().optional(),
  /** The bank pattern that read the text. */
  patternId: idSchema.optional(),
  /** Where each field is in the original text. */
  spans: z.array(z.object({ field: alertFieldSchema, start: z.int().min(0), end: z.int().min(0) })).max(12),
});
export type ParsedAlert = z.infer<typeof parsedAlertSchema>;

/** What a text that moves no money states about an account, a card or a debt. */
export const alertNoticeSchema = z.object({
  /** A `dueNotice` announces an installment of a loan or a buy-now-pay-later plan. */
  kind: z.enum(['balance', 'cardStatement', 'dueNotice']),
  last4: last4Schema.optional(),
  institutionId: idSchema.optional(),
  isCreditCard: z.boolean().optional(),
  balance: moneySchema.optional(),
  availableLimit: moneySchema.optional(),
  creditLimit: moneySchema.optional(),
  /** A statement's total, negative when it is in the user's favour, or the installment that is due. */
  total: moneySchema.optional(),
  minimum: moneySchema.optional(),
  dueDate: localDateSchema.optional(),
  /** The shop that a due notice names. */
  merchant: nameSchema.optional(),
  /** The time of the balance or the date of the statement. Absent when the text states none. */
  occurredAt: instantSchema.optional(),
});
export type AlertNotice = z.infer<typeof alertNoticeSchema>;
