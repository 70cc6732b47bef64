import { z } from 'zod';

import { currencySchema, ledgerRecordSchema, localDateSchema, nameSchema, positiveMinorSchema } from './fields';

/** A transaction belongs to a trip through its `tripId`, whatever its date. */
export const tripSchema = ledgerRecordSchema.extend({
  name: nameSchema,
  startDate: localDateSchema,
  endDate: localDateSchema,
  currency: currencySchema,
  budget: z.object({ amountMinor: positiveMinorSchema, currency: currencySchema }).optional(),
  /** Its transactions count toward no target or limit. They are not rewritten, so the choice can be reversed. */
  isExcludedFromBudget: z.boolean().optional(),
});
export type Trip = z.infer<typeof tripSchema>;
