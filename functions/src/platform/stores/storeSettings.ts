import { ApiError } from '@safi/core/api';
import { billingPeriodSchema, type BillingPeriod } from '@safi/core/records';
import { z } from 'zod';

export const productIdsSchema = z.record(billingPeriodSchema, z.string().min(1));

export function parseStoreSettings<Settings>(schema: z.ZodType<Settings>, value: unknown): Settings {
  const result = schema.safeParse(value);
  if (!result.success) throw new ApiError('billingUnavailable', 'the store secret is missing or incomplete');
  return result.data;
}

export function getProductPeriod(productIds: Record<BillingPeriod, string>, productId?: string): BillingPeriod {
  const period = billingPeriodSchema.options.find((candidate) => productIds[candidate] === productId);
  if (!period) throw new ApiError('invalidPurchase', `productId "${productId}" is not a Pro product`);
  return period;
}
