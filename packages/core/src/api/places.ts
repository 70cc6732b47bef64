import {
  catalogSourceSchema,
  isCanonicalBarcode,
  isPublishableName,
  MAX_PUBLIC_NAME_LENGTH,
  nearbyAtmSchema,
  priceQuoteSchema,
} from '@safi/core/places';
import { idSchema } from '@safi/core/records';
import { coordinatesSchema } from '@safi/core/reference';
import { z } from 'zod';

import type { CallableContracts } from './callableContract';

const barcodeSchema = z.string().max(14, { abort: true }).refine(isCanonicalBarcode);
const publicNameSchema = z.string().trim().min(1).max(MAX_PUBLIC_NAME_LENGTH).refine(isPublishableName);

/** `catalogSource` is absent when the deployment has no catalogue. */
export const PLACE_CALLABLES = {
  /** Returns the nearest ATM first. */
  findAtms: {
    request: z.object({ position: coordinatesSchema }),
    response: z.object({ atms: z.array(nearbyAtmSchema), catalogSource: catalogSourceSchema.optional() }),
    errorCodes: [],
  },
  findPrices: {
    request: z.object({ barcode: barcodeSchema, position: coordinatesSchema }),
    response: z.object({
      productName: z.string().optional(),
      /** Set when another shopper wrote `productName`. */
      productReportKey: z.string().optional(),
      quotes: z.array(priceQuoteSchema),
      catalogSource: catalogSourceSchema.optional(),
    }),
    errorCodes: [],
  },
  /** Replaces the caller's earlier report of the same product, store and area. */
  reportPrice: {
    request: priceQuoteSchema.pick({ amountMinor: true, currency: true, observedOn: true }).extend({
      barcode: barcodeSchema,
      store: publicNameSchema,
      productName: publicNameSchema.optional(),
      position: coordinatesSchema,
      isCityCenter: z.boolean(),
    }),
    response: z.object({}),
    errorCodes: [],
  },
  /** Hides every report of that report's author from the caller. `isAbusive` also reports it to the operator. */
  flagPrice: {
    request: z.object({
      barcode: barcodeSchema,
      position: coordinatesSchema,
      reportKey: idSchema,
      isAbusive: z.boolean(),
    }),
    response: z.object({}),
    errorCodes: [],
  },
} as const satisfies CallableContracts;
