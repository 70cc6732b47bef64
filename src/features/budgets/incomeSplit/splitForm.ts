import { getSplitIncome, getSplitSettings, sumPercents, type ShareName, type SplitSettings } from '@safi/core/budgets';
import type { LocalDate } from '@safi/core/calendar';
import { formatDecimal } from '@safi/core/money';
import { incomeSplitSchema, type AccountData } from '@safi/core/records';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createOptionalAmountSchema, toErrorMessage } from '@/components';
import { createIntegerSchema, parseInteger } from '@/shared';

type SplitFormOutput = Pick<SplitSettings, 'percents' | 'needsCategoryIds' | 'monthlyIncome'>;
type SplitFormValues = { monthlyIncome: string; percents: Record<ShareName, string>; needsCategoryIds: string[] };

export type SplitFormControl = Control<SplitFormValues, unknown, SplitFormOutput>;

const percentSchema = createIntegerSchema(0, 100, 'incomeSplit.errors.percent');

export function createSplitFormSchema(currency: string): z.ZodType<SplitFormOutput, SplitFormValues> {
  return z.object({
    monthlyIncome: createOptionalAmountSchema(currency).transform((amountMinor) =>
      amountMinor === undefined ? undefined : { amountMinor, currency },
    ),
    percents: z
      .object({ needs: percentSchema, wants: percentSchema, savings: percentSchema })
      .refine((percents) => sumPercents(percents) === 100, toErrorMessage('common.errors.invalid')),
    needsCategoryIds: incomeSplitSchema.shape.needsCategoryIds,
  });
}

export function getSplitFormValues(data: AccountData, today: LocalDate): SplitFormValues {
  const { percents, needsCategoryIds, monthlyIncome } = getSplitSettings(data);
  return {
    monthlyIncome: monthlyIncome ? formatDecimal(getSplitIncome(data, today), data.ledger.currency) : '',
    percents: { needs: String(percents.needs), wants: String(percents.wants), savings: String(percents.savings) },
    needsCategoryIds,
  };
}

/** Reads the shares for the preview, where invalid text counts as 0. */
export function parsePercents({ needs, wants, savings }: SplitFormValues['percents']): SplitSettings['percents'] {
  return { needs: parseInteger(needs) || 0, wants: parseInteger(wants) || 0, savings: parseInteger(savings) || 0 };
}
