import type { z } from 'zod';

import { currencySchema, idSchema, ledgerRecordSchema, localDateSchema, nonNegativeMinorSchema } from './fields';

/** A limit that holds from the period of `startDate` until a later record for the same category replaces it. */
export const budgetSchema = ledgerRecordSchema.extend({
  /** Absent for the monthly target. */
  categoryId: idSchema.optional(),
  /** 0 removes the limit. */
  monthlyLimitMinor: nonNegativeMinorSchema,
  currency: currencySchema,
  startDate: localDateSchema,
});
export type Budget = z.infer<typeof budgetSchema>;
