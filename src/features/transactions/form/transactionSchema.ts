import { findWallet } from '@safi/core/ledger';
import { directionSchema, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type AccountData } from '@safi/core/records';
import {
  ENTRY_KINDS,
  findAmountConflict,
  receivesMoreThanSent,
  type AmountConflict,
  type EntrySubject,
  type TransactionEntry,
} from '@safi/core/transactions';
import { z } from 'zod';

import { createAmountSchema, createOptionalAmountSchema } from '@/components/forms/amountSchema';
import { toErrorMessage } from '@/components/forms/toErrorMessage';
import { UNTRACKED_WALLET_ID, type TransactionFormValues } from './formValues';

interface FieldCurrencies {
  walletCurrency: string;
  /** Undefined when the form has no such field. */
  billedCurrency?: string;
  counterpartCurrency?: string;
}

export function getFieldCurrencies(
  data: Pick<AccountData, 'wallets'>,
  values: Pick<TransactionFormValues, 'kind' | 'currency' | 'walletId' | 'counterpartWalletId'>,
): FieldCurrencies {
  const walletCurrency = findWallet(data, values.walletId)?.currency ?? values.currency;
  return {
    walletCurrency,
    billedCurrency: walletCurrency === values.currency ? undefined : walletCurrency,
    counterpartCurrency:
      values.kind === 'transfer' ? findWallet(data, values.counterpartWalletId)?.currency : undefined,
  };
}

/** Text that is left in a hidden field is ignored. */
function createConvertedAmountSchema(currency: string | undefined): z.ZodType<number | undefined, string> {
  return currency === undefined ? z.string().transform(() => undefined) : createOptionalAmountSchema(currency);
}

function createOptionalTextSchema(maxLength: number): z.ZodType<string | undefined, string> {
  return z
    .string()
    .trim()
    .max(maxLength)
    .transform((text) => text || undefined);
}

function createCounterpartSchema({ kind, walletId }: TransactionFormValues): z.ZodType<string | undefined, string> {
  if (kind !== 'transfer') return z.string().transform(() => undefined);
  return z
    .string()
    .min(1, toErrorMessage('transactions.form.errors.wallet'))
    .refine((id) => id !== walletId, toErrorMessage('transactions.form.errors.sameWallet'))
    .transform((id) => (id === UNTRACKED_WALLET_ID ? undefined : id));
}

/** The rules depend on `values`, because each amount is read in the currency of its own field. */
export function createTransactionSchema(
  data: AccountData,
  values: TransactionFormValues,
  subject: EntrySubject = {},
): z.ZodType<TransactionEntry, TransactionFormValues> {
  const { walletCurrency, billedCurrency, counterpartCurrency } = getFieldCurrencies(data, values);
  return z
    .object({
      kind: z.enum(ENTRY_KINDS),
      transferDirection: directionSchema,
      amount: createAmountSchema(values.currency),
      currency: z.string(),
      walletId: z.string().refine((id) => findWallet(data, id), toErrorMessage('transactions.form.errors.wallet')),
      billedAmount: createConvertedAmountSchema(billedCurrency),
      fee: createOptionalAmountSchema(walletCurrency, { canBeZero: true }),
      counterpartWalletId: createCounterpartSchema(values),
      counterpartAmount: createConvertedAmountSchema(counterpartCurrency),
      categoryId: z.string().min(1),
      merchant: createOptionalTextSchema(MAX_NAME_LENGTH),
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
      date: z.iso.date(),
      time: z.iso.time({ precision: -1 }),
    })
    .transform(({ amount, billedAmount, fee, counterpartAmount, ...fields }) => ({
      ...fields,
      amountMinor: amount,
      billedMinor: billedAmount,
      feeMinor: fee === 0 ? undefined : fee,
      counterpartAmountMinor: counterpartAmount,
    }))
    .transform((entry, context) => {
      const addError = (field: keyof TransactionFormValues, name: AmountConflict | 'aboveSent'): void =>
        context.addIssue({
          code: 'custom',
          path: [field],
          message: toErrorMessage(`transactions.form.errors.${name}`),
        });
      const conflict = findAmountConflict(data, entry, subject);
      if (conflict) addError('amount', conflict);
      if (receivesMoreThanSent(data, entry)) addError('counterpartAmount', 'aboveSent');
      return entry;
    });
}
