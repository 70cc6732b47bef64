import { z } from 'zod';

import {
  currencySchema,
  idSchema,
  ledgerRecordSchema,
  localDateSchema,
  nameSchema,
  nonNegativeMinorSchema,
  positiveMinorSchema,
} from './fields';

export const MIN_PAYMENT_COUNT = 2;
export const MAX_PAYMENT_COUNT = 360;

export const installmentPlanSchema = ledgerRecordSchema.extend({
  name: nameSchema,
  /** The converted purchase. While it exists, its amount and category replace those below. */
  purchaseId: idSchema.optional(),
  principalMinor: positiveMinorSchema,
  currency: currencySchema,
  categoryId: idSchema,
  /** Interest and fees, which are spread over the payments. */
  feeMinor: nonNegativeMinorSchema,
  /** The wallet that the payments debit. */
  walletId: idSchema,
  paymentCount: z.int().min(MIN_PAYMENT_COUNT).max(MAX_PAYMENT_COUNT),
  /** The first payments, which were made before the plan was entered and have no transaction. */
  priorPaymentCount: z.int().min(0).max(MAX_PAYMENT_COUNT),
  /** The due date of the first payment. */
  startDate: localDateSchema,
  anchorDay: z.int().min(1).max(31),
});
export type InstallmentPlan = z.infer<typeof installmentPlanSchema>;
