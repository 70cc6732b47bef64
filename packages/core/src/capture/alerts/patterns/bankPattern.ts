import { countrySchema, currencySchema, idSchema, nameSchema, parsedAlertSchema } from '@safi/core/records';
import { z } from 'zod';

const MAX_REGEX_LENGTH = 500;
const groupNumberSchema = z.int().min(1).max(20);

/** A format that the general parser misreads. */
export const bankPatternSchema = z.object({
  id: idSchema,
  country: countrySchema,
  /** An empty list withdraws the pattern. */
  senderIds: z.array(nameSchema).max(50),
  /** RE2 syntax, matched against the output of `normalizeText`. */
  regex: z.string().min(1).max(MAX_REGEX_LENGTH),
  /** A number is a capture group of `regex`; a string is the field's value. */
  fieldsMap: z.object({
    direction: parsedAlertSchema.shape.direction,
    type: parsedAlertSchema.shape.type,
    amount: groupNumberSchema,
    /** Defaults to the currency of `country`. */
    currency: z.union([groupNumberSchema, currencySchema]).optional(),
    last4: groupNumberSchema.optional(),
    merchant: groupNumberSchema.optional(),
    balance: groupNumberSchema.optional(),
    isRefund: z.boolean().optional(),
    isCardRepayment: z.boolean().optional(),
  }),
  version: z.int().min(1),
});
export type BankPattern = z.infer<typeof bankPatternSchema>;
