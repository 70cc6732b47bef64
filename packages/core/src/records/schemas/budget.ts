import { z } from 'zod';

import { currencySchema, idSchema, ledgerRecordSchema, localDateSchema, nonNegativeMinorSchema } from './fields';

/** A limit that holds from the period of `startDate` until a later record for the same category replaces it. */
export const budgetSchema = ledgerRecordSchema.extend({
  /** Absent for the monthly target. */
  categoryId: idSchema.optional(),
  /** The limit of one pay period. 0 removes it. */
  monthlyLimitMinor: nonNegativeMinorSchema,
  currency: currencySchema,
  startDate: localDateSchema,
  /** How many periods a year had when the limit was set. Absent means 12. */
  periodsPerYear: z.int().min(12).max(52).optional(),
  /** What a period leaves, or overspends, changes the limit of the next. */
  hasCarryOver: z.boolean().optional(),
});
export type Budget = z.infer<typeof budgetSchema>;
