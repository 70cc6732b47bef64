import { z } from 'zod';

import {
  countrySchema,
  currencySchema,
  decimalSchema,
  fieldEditsSchema,
  idSchema,
  instantSchema,
  last4Schema,
  ledgerRecordSchema,
  localDateSchema,
  nameSchema,
  nonNegativeMinorSchema,
  signedMinorSchema,
} from './fields';

export const MAX_WALLET_IDENTIFIER_COUNT = 20;
export const MAX_CREDIT_LIMIT_COUNT = 40;
export const MAX_UNIT_HISTORY_LENGTH = 120;

export const walletSchema = ledgerRecordSchema.extend({
  name: nameSchema,
  type: z.enum(['cash', 'bank', 'card', 'mobile', 'gold', 'silver', 'shares', 'fund']),
  currency: currencySchema,
  /** The balance just before `openingBalanceAt`. Absent when none was given. A 0 yields to any other observation. */
  openingBalanceMinor: signedMinorSchema.optional(),
  openingBalanceAt: instantSchema,
  senderPatterns: z.array(nameSchema).max(MAX_WALLET_IDENTIFIER_COUNT),
  last4: z.array(last4Schema).max(MAX_WALLET_IDENTIFIER_COUNT),
  archived: z.boolean(),
  /** Set on a wallet that a merge deleted: the one that takes its records. */
  mergedIntoId: idSchema.optional(),
  /** The wallets that were merged into this one, newest first. */
  mergedWalletIds: z.array(idSchema).max(MAX_WALLET_IDENTIFIER_COUNT).optional(),
  country: countrySchema.optional(),
  institutionId: idSchema.optional(),
  /** `prepaid` covers every card that spends the user's own money, a bank account's too. When absent, texts decide. */
  cardKind: z.enum(['credit', 'prepaid']).optional(),
  /** A card's limits, or the overdrafts that an account's stated balances include. Oldest first. */
  creditLimits: z
    .array(z.object({ amountMinor: nonNegativeMinorSchema, startAt: instantSchema }))
    .max(MAX_CREDIT_LIMIT_COUNT)
    .optional(),
  /** A credit card's days of the month as the user typed them. When absent, its statements give them. */
  statementDay: z.int().min(1).max(31).optional(),
  dueDay: z.int().min(1).max(31).optional(),
  /** Grams of metal, or shares or fund units. */
  units: decimalSchema.optional(),
  /** The earlier values of `units`, oldest first, so that buying or selling leaves past net worth unchanged. */
  unitHistory: z
    .array(z.object({ units: decimalSchema, endedAt: instantSchema }))
    .max(MAX_UNIT_HISTORY_LENGTH)
    .optional(),
  karat: z.int().min(1).max(24).optional(),
  /** `applyChange` sets it at the first edit. Read it through `getOriginDeviceId`. */
  originDeviceId: idSchema.optional(),
  fieldEdits: fieldEditsSchema,
});
export type Wallet = z.infer<typeof walletSchema>;

/** The price of one unit of `asset` in `currency` on `date`. */
export const rateSchema = ledgerRecordSchema.extend({
  /** A currency code, `gold` (a gram of 24 karat), `silver` (a gram), or the id of a shares or fund wallet. */
  asset: idSchema,
  currency: currencySchema,
  price: decimalSchema,
  date: localDateSchema,
  source: z.enum(['user', 'alert']),
});
export type Rate = z.infer<typeof rateSchema>;

export function mergeIdentifierLists(first: string[], second: string[]): string[] {
  return [...new Set([...first, ...second])].slice(0, MAX_WALLET_IDENTIFIER_COUNT);
}
