import { normalizeDigits, parseDecimal } from '@safi/core/language';
import { isAssetWallet } from '@safi/core/ledger';
import { last4Schema, MAX_NAME_LENGTH, walletSchema, type Wallet } from '@safi/core/records';
import { hasInstitution } from '@safi/core/wallets';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createAmountSchema, createOptionalAmountSchema } from '@/components/forms/amountSchema';
import { toErrorMessage } from '@/components/forms/toErrorMessage';
import { createDecimalSchema } from '@/features/transactions';
import { createOptionalSchema } from '@/shared';

/** A card's balance is typed without a sign: `owed` stores it as negative, `held` as positive. */
export const cardBalanceKindSchema = z.enum(['owed', 'held']);

export const UNIT_CHANGES = ['trade', 'correction'] as const;

export interface WalletFormValues {
  type: Wallet['type'];
  name: string;
  country: string;
  currency: string;
  institutionId: string;
  last4: string[];
  senderPatterns: string[];
  cardBalanceKind: z.infer<typeof cardBalanceKindSchema>;
  balance: string;
  creditLimit: string;
  /** Empty while the card's statements give the day. */
  statementDay: number | '';
  dueDay: number | '';
  units: string;
  karat: number;
  price: string;
  /** The stored `units`. Empty for a new asset. */
  savedUnits: string;
  /** Why `units` differs from `savedUnits`. */
  unitChange: (typeof UNIT_CHANGES)[number] | '';
  /** Empty for a new asset that was owned before every record. */
  tradeDate: string;
  tradeWalletId: string;
  tradeAmount: string;
}

export interface WalletFormOutput extends Omit<
  WalletFormValues,
  'balance' | 'creditLimit' | 'units' | 'price' | 'tradeAmount'
> {
  /** In minor units, as typed. */
  balance?: number;
  creditLimit?: number;
  units?: string;
  price?: string;
  tradeAmount?: number;
}

export type WalletForm = UseFormReturn<WalletFormValues, unknown, WalletFormOutput>;

/** A field that the selected type hides must not block saving. */
const hiddenFieldSchema = z.string().transform(() => undefined);
const hiddenListSchema = z.array(z.string()).transform((): string[] => []);
const optionalDaySchema = z.union([z.number(), z.literal('')]);

function listDistinctEntries(entries: string[]): string[] {
  return [...new Set(entries.map((entry) => entry.trim()).filter(Boolean))];
}

const last4ListSchema = z
  .array(z.string())
  .transform((entries) => listDistinctEntries(entries.map(normalizeDigits)))
  .refine(
    (entries) => entries.every((digits) => last4Schema.safeParse(digits).success),
    toErrorMessage('wallets.form.errors.last4'),
  );

export function isOwedBalance({ type, cardBalanceKind }: Pick<WalletFormValues, 'type' | 'cardBalanceKind'>): boolean {
  return type === 'card' && cardBalanceKind === 'owed';
}

/** Returns the typed units less the stored ones, or 0 while the text is no number. */
export function getUnitDifference({ units, savedUnits }: Pick<WalletFormValues, 'units' | 'savedUnits'>): number {
  return Number(parseDecimal(units) ?? savedUnits) - Number(savedUnits);
}

/** True when the units were bought or sold, and not corrected. */
export function isTrade({ savedUnits, unitChange }: Pick<WalletFormValues, 'savedUnits' | 'unitChange'>): boolean {
  return savedUnits === '' || unitChange === 'trade';
}

export function createWalletFormSchema(values: WalletFormValues): z.ZodType<WalletFormOutput, WalletFormValues> {
  const { type, currency, cardBalanceKind } = values;
  const isAsset = isAssetWallet({ type });
  const hasUnitChange = isAsset && getUnitDifference(values) !== 0;
  const hasPayment = hasUnitChange && isTrade(values) && values.tradeDate !== '' && values.tradeWalletId !== '';
  return z.object({
    type: walletSchema.shape.type,
    name: z.string().trim().min(1, toErrorMessage('wallets.form.errors.name')).max(MAX_NAME_LENGTH),
    country: z.string(),
    currency: z.string(),
    institutionId: z.string(),
    last4: hasInstitution(type) ? last4ListSchema : hiddenListSchema,
    senderPatterns: hasInstitution(type) ? z.array(z.string()).transform(listDistinctEntries) : hiddenListSchema,
    cardBalanceKind: cardBalanceKindSchema,
    balance: isAsset
      ? hiddenFieldSchema
      : createOptionalAmountSchema(currency, { canBeZero: true, canBeNegative: type !== 'card' }),
    creditLimit: isOwedBalance({ type, cardBalanceKind }) ? createOptionalAmountSchema(currency) : hiddenFieldSchema,
    statementDay: optionalDaySchema,
    dueDay: optionalDaySchema,
    units: isAsset ? createDecimalSchema({ canBeZero: true }) : hiddenFieldSchema,
    karat: z.number(),
    price: isAsset ? createOptionalSchema(createDecimalSchema()) : hiddenFieldSchema,
    savedUnits: z.string(),
    unitChange: z
      .enum([...UNIT_CHANGES, ''])
      .refine(
        (change) => change !== '' || !hasUnitChange || isTrade(values),
        toErrorMessage('wallets.form.trade.reasonError'),
      ),
    tradeDate: z.string(),
    tradeWalletId: z.string(),
    tradeAmount: hasPayment ? createAmountSchema(currency) : hiddenFieldSchema,
  });
}
