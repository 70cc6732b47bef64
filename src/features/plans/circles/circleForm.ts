import type { LocalDate } from '@safi/core/calendar';
import { listPaymentWallets } from '@safi/core/ledger';
import { formatDecimal, MAX_AMOUNT_MINOR } from '@safi/core/money';
import { calculatePayout, type CircleInput } from '@safi/core/plans';
import {
  currencySchema,
  idSchema,
  localDateSchema,
  MAX_CIRCLE_MEMBER_COUNT,
  MAX_NAME_LENGTH,
  MIN_CIRCLE_MEMBER_COUNT,
  nameSchema,
  type AccountData,
  type Circle,
} from '@safi/core/records';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createAmountSchema, toErrorMessage } from '@/components';
import { createIntegerSchema, createOptionalSchema } from '@/shared';

type CircleFormOutput = Omit<CircleInput, 'id'>;
type UnparsedField = 'payoutMonth' | 'priorPaymentCount' | 'skipsOwnContribution' | 'hasPriorPayout';
type CircleFormValues = Record<Exclude<keyof CircleFormOutput, UnparsedField>, string> & Pick<Circle, UnparsedField>;
export type CircleForm = UseFormReturn<CircleFormValues, unknown, CircleFormOutput>;

export const memberCountSchema = createIntegerSchema(
  MIN_CIRCLE_MEMBER_COUNT,
  MAX_CIRCLE_MEMBER_COUNT,
  'circles.errors.memberCount',
);

/** One name per line. A blank line is an unnamed member. */
const memberNamesSchema = z
  .string()
  .transform((text) =>
    text
      .trimEnd()
      .split('\n')
      .map((name) => name.trim()),
  )
  .refine((names) => names.every((name) => name.length <= MAX_NAME_LENGTH), toErrorMessage('common.errors.tooLong'));

export function createCircleFormSchema({ currency }: CircleFormValues): z.ZodType<CircleFormOutput, CircleFormValues> {
  return z
    .object({
      name: z.string().trim().pipe(nameSchema),
      currency: currencySchema,
      contributionMinor: createAmountSchema(currency),
      memberCount: memberCountSchema,
      startDate: localDateSchema,
      payoutMonth: z.int(),
      skipsOwnContribution: z.boolean(),
      priorPaymentCount: z.int(),
      hasPriorPayout: z.boolean(),
      walletId: idSchema,
      organizerName: createOptionalSchema(nameSchema),
      memberNames: memberNamesSchema,
    })
    .refine(({ payoutMonth, memberCount }) => payoutMonth <= memberCount, {
      path: ['payoutMonth'],
      message: toErrorMessage('circles.errors.payoutMonth'),
    })
    .refine(({ memberNames, memberCount }) => memberNames.length <= memberCount, {
      path: ['memberNames'],
      message: toErrorMessage('circles.errors.memberNames'),
    })
    .refine((circle) => calculatePayout(circle) <= MAX_AMOUNT_MINOR, {
      path: ['contributionMinor'],
      message: toErrorMessage('common.errors.amount.tooLarge'),
    });
}

export function getCircleFormValues(data: AccountData, circle: Circle | undefined, today: LocalDate): CircleFormValues {
  const wallets = listPaymentWallets(data).filter(({ currency }) => currency === data.ledger.currency);
  const defaultWallet = wallets.find(({ type }) => type === 'bank') ?? wallets[0];
  return {
    name: circle?.name ?? '',
    currency: circle?.currency ?? data.ledger.currency,
    contributionMinor: circle ? formatDecimal(circle.contributionMinor, circle.currency) : '',
    memberCount: String(circle?.memberCount ?? 10),
    startDate: circle?.startDate ?? today,
    payoutMonth: circle?.payoutMonth ?? 1,
    skipsOwnContribution: circle?.skipsOwnContribution ?? false,
    priorPaymentCount: circle?.priorPaymentCount ?? 0,
    hasPriorPayout: circle?.hasPriorPayout ?? false,
    walletId: circle?.walletId ?? defaultWallet?.id ?? '',
    organizerName: circle?.organizerName ?? '',
    memberNames: circle?.memberNames.join('\n') ?? '',
  };
}
