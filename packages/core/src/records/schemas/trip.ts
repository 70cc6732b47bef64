import type { z } from 'zod';

import { currencySchema, ledgerRecordSchema, localDateSchema, nameSchema } from './fields';

/** A transaction belongs to a trip through its `tripId`, whatever its date. */
export const tripSchema = ledgerRecordSchema.extend({
  name: nameSchema,
  startDate: localDateSchema,
  endDate: localDateSchema,
  currency: currencySchema,
});
export type Trip = z.infer<typeof tripSchema>;
