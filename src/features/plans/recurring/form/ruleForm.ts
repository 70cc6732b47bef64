import type { LocalDate } from '@safi/core/calendar';
import { listPaymentWallets } from '@safi/core/ledger';
import { formatDecimal } from '@safi/core/money';
import type { RuleInput } from '@safi/core/plans';
import {
  frequencySchema,
  idSchema,
  localDateSchema,
  nameSchema,
  recurringRuleSchema,
  type AccountData,
  type RuleTemplate,
} from '@safi/core/records';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createAmountSchema, toErrorMessage } from '@/components';

export const ruleKindSchema = recurringRuleSchema.shape.template.shape.kind;

export const DEFAULT_CATEGORY_IDS: Record<RuleTemplate['kind'], string> = {
  expense: 'bills',
  income: 'salary',
  transfer: 'other',
};

/** `amount` is the typed text. An empty `counterpartWalletId` represents an untracked account. */
export interface RuleFormValues
  extends
    Pick<RuleInput, 'name' | 'frequency' | 'interval' | 'nextDate'>,
    Pick<RuleTemplate, 'kind' | 'currency' | 'categoryId' | 'walletId'> {
  amount: string;
  counterpartWalletId: string;
  waitsForBank: boolean;
  hasVaryingAmount: boolean;
}

export type RuleForm = UseFormReturn<RuleFormValues, unknown, RuleInput>;

export function getBlankRuleValues(data: AccountData): RuleFormValues {
  const wallets = listPaymentWallets(data);
  const wallet = wallets.find(({ type }) => type === 'bank') ?? wallets[0];
  return {
    kind: 'expense',
    name: '',
    amount: '',
    currency: wallet?.currency ?? data.ledger.currency,
    categoryId: DEFAULT_CATEGORY_IDS.expense,
    walletId: wallet?.id ?? '',
    counterpartWalletId: '',
    frequency: 'monthly',
    interval: 1,
    nextDate: '',
    waitsForBank: false,
    hasVaryingAmount: false,
  };
}

export function toRuleValues(input: RuleInput): RuleFormValues {
  const { name, template, frequency, interval, nextDate, waitsForBank = false, hasVaryingAmount = false } = input;
  const { kind, amountMinor, currency, categoryId, walletId, counterpartWalletId = '' } = template;
  const amount = formatDecimal(amountMinor, currency);
  return {
    kind,
    name,
    amount,
    currency,
    categoryId,
    walletId,
    counterpartWalletId,
    frequency,
    interval,
    nextDate,
    waitsForBank,
    hasVaryingAmount,
  };
}

/** The output keeps the fields of `initial` that the form does not show. */
export function createRuleFormSchema(
  currency: string,
  today: LocalDate,
  initial?: RuleInput,
): z.ZodType<RuleInput, RuleFormValues> {
  return z
    .object({
      kind: ruleKindSchema,
      name: z.string().trim().pipe(nameSchema),
      amount: createAmountSchema(currency),
      currency: z.string(),
      categoryId: idSchema,
      walletId: idSchema,
      counterpartWalletId: z.string(),
      waitsForBank: z.boolean(),
      hasVaryingAmount: z.boolean(),
      frequency: frequencySchema,
      interval: recurringRuleSchema.shape.interval,
      nextDate: localDateSchema.refine(
        (date) => date >= today || date === initial?.nextDate,
        toErrorMessage('recurring.errors.pastDate'),
      ),
    })
    .refine(({ kind, walletId, counterpartWalletId }) => kind !== 'transfer' || counterpartWalletId !== walletId, {
      path: ['counterpartWalletId'],
      message: toErrorMessage('recurring.errors.sameWallet'),
    })
    .transform(
      ({
        name,
        frequency,
        interval,
        nextDate,
        waitsForBank,
        hasVaryingAmount,
        amount,
        counterpartWalletId,
        ...fields
      }) => ({
        name,
        frequency,
        interval,
        nextDate,
        waitsForBank,
        hasVaryingAmount,
        anchorDay: initial?.anchorDay,
        template: {
          ...initial?.template,
          ...fields,
          amountMinor: amount,
          counterpartWalletId:
            fields.kind === 'transfer' && counterpartWalletId !== '' ? counterpartWalletId : undefined,
        },
      }),
    );
}
