import { storeNameSchema } from '@safi/core/records';
import { z } from 'zod';

import type { CallableContracts } from './callableContract';

/** A signed App Store transaction, with its certificate chain, has about 6,000 characters. */
const MAX_PROOF_LENGTH = 20_000;

export const BILLING_CALLABLES = {
  /** Returns the UUID that ties a store purchase to the caller. Refuses when the server cannot verify `store`. */
  getAccountToken: {
    request: z.object({ store: storeNameSchema }),
    response: z.object({ accountToken: z.uuid() }),
    errorCodes: ['billingUnavailable'],
  },
  /** `proof` is a signed App Store transaction or a Play purchase token. Repeating the call is harmless. */
  verifyPurchase: {
    request: z.object({ store: storeNameSchema, proof: z.string().min(1).max(MAX_PROOF_LENGTH) }),
    response: z.object({ isActive: z.boolean() }),
    errorCodes: ['billingUnavailable', 'invalidPurchase', 'purchaseOwnedByOtherAccount'],
  },
} as const satisfies CallableContracts;
