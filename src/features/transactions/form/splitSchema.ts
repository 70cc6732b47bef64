import type { CategoryAmount } from '@safi/core/ledger';
import { formatDecimal } from '@safi/core/money';
import type { Transaction } from '@safi/core/records';
import { getUnassignedAmount } from '@safi/core/transactions';
import { z } from 'zod';

import { createAmountSchema } from '@/components/forms/amountSchema';
import { toErrorMessage } from '@/components/forms/toErrorMessage';

/** The main category takes what the other parts leave, so the parts always sum to the amount. */
export interface SplitFormValues {
  mainCategoryId: string;
  otherParts: { categoryId: string; amount: string }[];
}

export function toSplitFormValues({ categoryId, currency, splits = [] }: Transaction): SplitFormValues {
  return {
    mainCategoryId: splits[0]?.categoryId ?? categoryId,
    otherParts: splits
      .slice(1)
      .map((split) => ({ categoryId: split.categoryId, amount: formatDecimal(split.amountMinor, currency) })),
  };
}

/** Returns the main part, then the others. An amount that is not valid counts as 0. */
export function getSplitParts(
  transaction: Transaction,
  values: SplitFormValues,
): [CategoryAmount, ...CategoryAmount[]] {
  const amountSchema = createAmountSchema(transaction.currency);
  const otherParts = values.otherParts.map(({ categoryId, amount }) => ({
    categoryId,
    amountMinor: amountSchema.safeParse(amount).data ?? 0,
  }));
  const amountMinor = getUnassignedAmount(transaction.amountMinor, otherParts);
  return [{ categoryId: values.mainCategoryId, amountMinor }, ...otherParts];
}

export function createSplitSchema(
  transaction: Transaction,
  values: SplitFormValues,
): z.ZodType<CategoryAmount[], SplitFormValues> {
  const partSchema = z.object({ categoryId: z.string(), amount: createAmountSchema(transaction.currency) });
  return z
    .object({ mainCategoryId: z.string(), otherParts: z.array(partSchema) })
    .transform(() => getSplitParts(transaction, values))
    .refine(([mainPart]) => mainPart.amountMinor > 0, {
      path: ['otherParts', values.otherParts.length - 1, 'amount'],
      message: toErrorMessage('transactions.split.tooMuch'),
    });
}
