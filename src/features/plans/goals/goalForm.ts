import { formatDecimal } from '@safi/core/money';
import type { GoalInput } from '@safi/core/plans';
import { currencySchema, idSchema, localDateSchema, nameSchema, tintSchema, type Goal } from '@safi/core/records';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createAmountSchema, createOptionalAmountSchema } from '@/components';
import { createOptionalSchema } from '@/shared';

type GoalFormOutput = Omit<GoalInput, 'id'>;
type GoalFormValues = Record<Exclude<keyof GoalFormOutput, 'tint'>, string> & Pick<Goal, 'tint'>;

export type GoalFormControl = Control<GoalFormValues, unknown, GoalFormOutput>;

export function createGoalFormSchema({ currency }: GoalFormValues): z.ZodType<GoalFormOutput, GoalFormValues> {
  return z.object({
    name: z.string().trim().pipe(nameSchema),
    currency: currencySchema,
    targetMinor: createAmountSchema(currency),
    openingMinor: createOptionalAmountSchema(currency, { canBeZero: true }),
    dueDate: createOptionalSchema(localDateSchema),
    icon: idSchema,
    tint: tintSchema,
  });
}

export function getGoalFormValues(goal: Goal | undefined, ledgerCurrency: string): GoalFormValues {
  return {
    name: goal?.name ?? '',
    currency: goal?.currency ?? ledgerCurrency,
    targetMinor: goal ? formatDecimal(goal.targetMinor, goal.currency) : '',
    openingMinor: '',
    dueDate: goal?.dueDate ?? '',
    icon: goal?.icon ?? 'coins',
    tint: goal?.tint ?? 'teal',
  };
}
