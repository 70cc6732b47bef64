import { z } from 'zod';

import { currencySchema, decimalSchema, ledgerRecordSchema, localDateSchema, nonNegativeMinorSchema } from './fields';

/** Gold of each of 24 karats, and silver. */
const MAX_METAL_COUNT = 25;

const zakatLineNameSchema = z.enum(['cash', 'investments', 'receivables', 'tradeGoods', 'debtsDue']);
export type ZakatLineName = z.infer<typeof zakatLineNameSchema>;

const metalWeightSchema = z.object({
  metal: z.enum(['gold', 'silver']),
  /** Always 24 for silver. */
  karat: z.int().min(1).max(24),
  grams: decimalSchema,
});
export type MetalWeight = z.infer<typeof metalWeightSchema>;

/** The figures that the user typed in place of those derived from the ledger. A ledger has one worksheet. */
export const zakatWorksheetSchema = ledgerRecordSchema.extend({
  amountOverrides: z
    .array(z.object({ name: zakatLineNameSchema, amountMinor: nonNegativeMinorSchema, currency: currencySchema }))
    .max(zakatLineNameSchema.options.length),
  metalOverrides: z.array(metalWeightSchema).max(MAX_METAL_COUNT),
  /** A reminder is due each lunar year after this date. */
  reminderStartDate: localDateSchema.optional(),
});
export type ZakatWorksheet = z.infer<typeof zakatWorksheetSchema>;
