import { addMonths, type LocalDate } from '@safi/core/calendar';
import { listPaymentWallets } from '@safi/core/ledger';
import { formatDecimal, MAX_AMOUNT_MINOR } from '@safi/core/money';
import { getInstallmentDate, resolveAnchorDay } from '@safi/core/plans';
import {
  idSchema,
  localDateSchema,
  MAX_PAYMENT_COUNT,
  MIN_PAYMENT_COUNT,
  nameSchema,
  type AccountData,
  type Draft,
  type InstallmentPlan,
} from '@safi/core/records';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createAmountSchema, createOptionalAmountSchema, toErrorMessage } from '@/components';
import { createIntegerSchema, createOptionalSchema } from '@/shared';

export const DEFAULT_PAYMENT_COUNT = 12;

/** Amounts and counts are the typed text. */
export interface InstallmentFormValues extends Pick<InstallmentPlan, 'name' | 'currency' | 'categoryId' | 'walletId'> {
  principal: string;
  fee: string;
  paymentCount: string;
  priorPaymentCount: string;
  /** The due date of the first payment after the prior ones. */
  dueDate: LocalDate;
}

export type InstallmentFormOutput = Omit<Draft<InstallmentPlan>, 'id' | 'ledgerId'>;
export type InstallmentForm = UseFormReturn<InstallmentFormValues, unknown, InstallmentFormOutput>;

export function getBlankInstallmentValues(data: AccountData, today: LocalDate): InstallmentFormValues {
  const wallets = listPaymentWallets(data);
  const wallet = wallets.find(({ type }) => type === 'card') ?? wallets[0];
  return {
    name: '',
    principal: '',
    fee: '',
    currency: wallet?.currency ?? data.ledger.currency,
    categoryId: 'shopping',
    walletId: wallet?.id ?? '',
    paymentCount: String(DEFAULT_PAYMENT_COUNT),
    priorPaymentCount: '',
    dueDate: addMonths(today, 1),
  };
}

export function toInstallmentFormValues(plan: InstallmentFormOutput): InstallmentFormValues {
  const { name, currency, categoryId, walletId, feeMinor, priorPaymentCount } = plan;
  return {
    name,
    currency,
    categoryId,
    walletId,
    principal: formatDecimal(plan.principalMinor, currency),
    fee: feeMinor > 0 ? formatDecimal(feeMinor, currency) : '',
    paymentCount: String(plan.paymentCount),
    priorPaymentCount: priorPaymentCount > 0 ? String(priorPaymentCount) : '',
    dueDate: getInstallmentDate(plan, priorPaymentCount),
  };
}

const paymentCountSchema = createIntegerSchema(
  MIN_PAYMENT_COUNT,
  MAX_PAYMENT_COUNT,
  'installments.errors.paymentCount',
);

const priorPaymentCountSchema = createOptionalSchema(
  createIntegerSchema(0, MAX_PAYMENT_COUNT, 'installments.errors.priorPaymentCount'),
).transform((count = 0) => count);

/** `minPaymentCount` is the number of the last payment that has a transaction. */
export function createInstallmentFormSchema(
  currency: string,
  minPaymentCount = 0,
  initial?: InstallmentFormOutput,
): z.ZodType<InstallmentFormOutput, InstallmentFormValues> {
  return z
    .object({
      name: z.string().trim().pipe(nameSchema),
      principal: createAmountSchema(currency),
      fee: createOptionalAmountSchema(currency, { canBeZero: true }),
      currency: z.string(),
      categoryId: idSchema,
      walletId: idSchema,
      paymentCount: paymentCountSchema.refine(
        (count) => count >= minPaymentCount,
        toErrorMessage('installments.errors.belowRecorded'),
      ),
      priorPaymentCount: priorPaymentCountSchema,
      dueDate: localDateSchema,
    })
    .refine(({ principal, fee = 0 }) => principal + fee <= MAX_AMOUNT_MINOR, {
      path: ['fee'],
      message: toErrorMessage('common.errors.amount.tooLarge'),
    })
    .refine(({ principal, paymentCount }) => paymentCount <= principal, {
      path: ['paymentCount'],
      message: toErrorMessage('installments.errors.tooManyPayments'),
    })
    .refine(({ priorPaymentCount, paymentCount }) => priorPaymentCount === 0 || priorPaymentCount < paymentCount, {
      path: ['priorPaymentCount'],
      message: toErrorMessage('installments.errors.priorPaymentCount'),
    })
    .transform(({ principal, fee = 0, dueDate, ...fields }) => {
      const anchorDay = resolveAnchorDay(dueDate, initial?.anchorDay);
      const startDate = addMonths(dueDate, -fields.priorPaymentCount, anchorDay);
      return {
        ...fields,
        purchaseId: initial?.purchaseId,
        principalMinor: principal,
        feeMinor: fee,
        startDate,
        anchorDay,
      };
    });
}
