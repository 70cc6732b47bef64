import { z } from 'zod';

import { currencySchema, decimalSchema, idSchema, ledgerRecordSchema, positiveMinorSchema } from './fields';

const MAX_NEEDS_CATEGORY_COUNT = 200;

const percentSchema = z.int().min(0).max(100);

/** A ledger has one split. Its three shares total 100. */
export const incomeSplitSchema = ledgerRecordSchema.extend({
  percents: z.object({ needs: percentSchema, wants: percentSchema, savings: percentSchema }),
  /** Spending in every other category counts as wants. */
  needsCategoryIds: z.array(idSchema).max(MAX_NEEDS_CATEGORY_COUNT),
  /** Replaces the income that is estimated from the ledger. */
  monthlyIncome: z.object({ amountMinor: positiveMinorSchema, currency: currencySchema }).optional(),
  /** Effective yearly rates. */
  returnPercent: decimalSchema,
  inflationPercent: decimalSchema,
});
export type IncomeSplit = z.infer<typeof incomeSplitSchema>;
