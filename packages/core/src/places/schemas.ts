import { currencySchema, localDateSchema, positiveMinorSchema } from '@safi/core/records';
import { coordinatesSchema } from '@safi/core/reference';
import { z } from 'zod';

export const MAX_PUBLIC_NAME_LENGTH = 60;

const HIDDEN_CHARACTER = /[\p{Cc}\u202a-\u202e]/u;
const CONTACT_DETAIL = /:\/\/|www\.|@|\p{Nd}{7}/iu;

/** Other shoppers read a reported name, so it holds no link, email address or phone number. */
export function isPublishableName(name: string): boolean {
  return !HIDDEN_CHARACTER.test(name) && !CONTACT_DETAIL.test(name);
}

export const catalogSourceSchema = z.object({
  name: z.string(),
  /** The attribution that the licence requires. */
  credit: z.string(),
  url: z.string().optional(),
  updatedOn: localDateSchema,
});
export type CatalogSource = z.infer<typeof catalogSourceSchema>;

export const nearbyAtmSchema = coordinatesSchema.extend({
  id: z.string(),
  /** The bank or operator. Absent when the map names none. */
  name: z.string().optional(),
  nameAr: z.string().optional(),
  isAlwaysOpen: z.boolean().optional(),
  acceptsDeposits: z.boolean().optional(),
  distanceKm: z.number(),
});
export type NearbyAtm = z.infer<typeof nearbyAtmSchema>;

export const priceQuoteSchema = z.object({
  store: z.string(),
  amountMinor: positiveMinorSchema,
  currency: currencySchema,
  observedOn: localDateSchema,
  source: z.enum(['catalog', 'shopper']),
  /** Absent for a price that a shopper reported for a whole city. */
  distanceKm: z.number().optional(),
  /** Identifies another shopper's report to `flagPrice`. */
  reportKey: z.string().optional(),
});
export type PriceQuote = z.infer<typeof priceQuoteSchema>;
