import { z } from 'zod';

import {
  currencySchema,
  decimalSchema,
  idSchema,
  instantSchema,
  ledgerRecordSchema,
  localDateSchema,
  nameSchema,
  nonNegativeMinorSchema,
  noteSchema,
  positiveMinorSchema,
} from './fields';

export const MAX_SPLIT_COUNT = 10;
export const MAX_SHARE_COUNT = 20;
const MAX_JOINED_ENTRY_COUNT = 100;

export const directionSchema = z.enum(['debit', 'credit']);
export type Direction = z.infer<typeof directionSchema>;

export const transactionTypeSchema = z.enum(['expense', 'income', 'transfer', 'topup', 'atm', 'adjustment']);

/** The plan or rule that a transaction settles. `dueDate` identifies the occurrence of a scheduled one. */
const transactionLinkSchema = z.object({
  kind: z.enum(['rule', 'installment', 'circle', 'circlePayout', 'goal', 'debt']),
  id: idSchema,
  dueDate: localDateSchema.optional(),
  /** The transaction takes money out of its goal. */
  isWithdrawal: z.boolean().optional(),
  /** The entry of the debt that records the same movement. It does not count while the transaction does. */
  entryId: idSchema.optional(),
  /** The answer about another payment that made this link. Withdrawing that answer removes the link. */
  answerId: idSchema.optional(),
});
export type TransactionLink = z.infer<typeof transactionLinkSchema>;

const shareSchema = z.object({ debtId: idSchema.optional(), weight: positiveMinorSchema });
export type Share = z.infer<typeof shareSchema>;

const receiptPathSchema = z.string().min(1).max(300);

export const transactionSchema = ledgerRecordSchema.extend({
  walletId: idSchema,
  type: transactionTypeSchema,
  /** Debit or credit of `walletId`. */
  direction: directionSchema,
  /** The original amount, in `currency`, without the fee. */
  amountMinor: positiveMinorSchema,
  currency: currencySchema,
  categoryId: idSchema,
  occurredAt: instantSchema,
  /** The date of `occurredAt` in the ledger's time zone. */
  localDate: localDateSchema,
  source: z.enum(['sms', 'notification', 'share', 'import', 'manual', 'voice', 'recurring']),

  /** The wallet's currency, where it differs from `currency`. */
  billedCurrency: currencySchema.optional(),
  /** The amount in `billedCurrency`. Absent while no rate is known. */
  billedMinor: nonNegativeMinorSchema.optional(),
  /** The user typed `billedMinor`, so no balance revises it. */
  isBilledByUser: z.boolean().optional(),
  /** In the wallet's currency. */
  feeMinor: positiveMinorSchema.optional(),
  /** The price of one unit of `currency` in `fxCurrency`, the ledger's currency at posting. */
  fxRate: decimalSchema.optional(),
  fxCurrency: currencySchema.optional(),

  /** The other own wallet of a movement. It changes in the opposite direction. */
  counterpartWalletId: idSchema.optional(),
  /** The counterpart wallet's currency at posting. Absent in format version 1. */
  counterpartCurrency: currencySchema.optional(),
  /** In the counterpart wallet's currency. Absent while no rate is known. */
  counterpartAmountMinor: nonNegativeMinorSchema.optional(),
  /** The counterpart that no text named. Later evidence may change `counterpartWalletId` while the two are equal. */
  inferredWalletId: idSchema.optional(),
  /** `isOwnTransfer` follows from the stated name alone, so a changed answer about that name revises it. */
  isOwnByName: z.boolean().optional(),
  /** Marks a transfer between own wallets whose other side is unknown or not tracked. */
  isOwnTransfer: z.boolean().optional(),
  /** Projections only: the member on the other side of a transfer, or who also reported a joint charge. */
  otherMemberId: idSchema.optional(),

  merchant: nameSchema.optional(),
  note: noteSchema.optional(),
  reference: nameSchema.optional(),
  isRefund: z.boolean().optional(),
  refundOfId: idSchema.optional(),
  isExcludedFromBudget: z.boolean().optional(),
  /** The user confirmed that this repeat of an earlier charge is intended. */
  isDoubleChargeDismissed: z.boolean().optional(),
  /** Parts of `amountMinor` by category. They replace `categoryId` in totals. */
  splits: z
    .array(z.object({ categoryId: idSchema, amountMinor: positiveMinorSchema }))
    .min(2)
    .max(MAX_SPLIT_COUNT)
    .optional(),
  /** The proportions in which people share a purchase or its refund. The share with no `debtId` is the user's. */
  shares: z.array(shareSchema).min(1).max(MAX_SHARE_COUNT).optional(),

  /** The capture that created it, and the captures that were matched to it later. */
  captureId: idSchema.optional(),
  matchedCaptureIds: z.array(idSchema).max(10).optional(),
  link: transactionLinkSchema.optional(),
  /** Set on a transaction that a join deleted: the one that counts for both. */
  joinedToId: idSchema.optional(),
  /** The typed entries that were joined to this transaction. */
  joinedEntryIds: z.array(idSchema).max(MAX_JOINED_ENTRY_COUNT).optional(),
  /** It was typed although the ledger showed an equal bank text, so no repair joins the two. */
  isKnownRepeat: z.boolean().optional(),
  /** The user unlinked it from an occurrence or a transaction, so it is not matched again. */
  isMatchRejected: z.boolean().optional(),
  /** "Spent so far" only: the part of the typed total that other transactions hold. `amountMinor` is the rest. */
  itemizedMinor: nonNegativeMinorSchema.optional(),
  /** "Spent so far" only: it was deleted because other transactions replace it, and not by the user. */
  isFullyItemized: z.boolean().optional(),
  /** The `editedAt` of the rule version that posted it. */
  ruleEditedAt: instantSchema.optional(),
  /** Set on a purchase that was converted to installments. Its payments carry `link` instead. */
  installmentPlanId: idSchema.optional(),
  tripId: idSchema.optional(),
  receiptPath: receiptPathSchema.optional(),
  /** What the server refused because Pro lapsed before the upload. It applies once Pro is active again. */
  deferredProFields: z.object({ tripId: idSchema.optional(), receiptPath: receiptPathSchema.optional() }).optional(),
  /** The joined transaction that `receiptPath` came from. The access rules accept a moved receipt without Pro. */
  receiptSourceId: idSchema.optional(),
  warrantyUntil: localDateSchema.optional(),
});
export type Transaction = z.infer<typeof transactionSchema>;
