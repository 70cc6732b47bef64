import { currencySchema, parsedAlertSchema } from '@safi/core/records';
import { z } from 'zod';

const spanSchema = z.object({ start: z.int().min(0), end: z.int().min(0) });

/** The amount and the merchant are positions in the text, so a model cannot invent either. */
export const aiReadingSchema = parsedAlertSchema.pick({ type: true, direction: true, last4: true }).extend({
  amountSpan: spanSchema,
  merchantSpan: spanSchema.optional(),
  /** Absent when the text states none. */
  currency: currencySchema.optional(),
});
export type AiReading = z.infer<typeof aiReadingSchema>;
