import { idSchema } from '@safi/core/records';
import { z } from 'zod';

import type { CallableContracts } from './callableContract';

const MAX_AUTHORIZATION_CODE_LENGTH = 1000;

export const ACCOUNT_CALLABLES = {
  /** Makes `deviceId` the one phone that receives changes on the free plan. */
  claimDevice: {
    request: z.object({ deviceId: idSchema }),
    response: z.object({}),
    errorCodes: [],
  },
  /** Ends the claim of `deviceId`, if it holds it, so that another phone can be the active one. */
  releaseDevice: {
    request: z.object({ deviceId: idSchema }),
    response: z.object({}),
    errorCodes: [],
  },
  /** Once it resolves, the deletion completes with no further request. Repeating it is harmless. */
  deleteAccount: {
    request: z.object({ appleAuthorizationCode: z.string().max(MAX_AUTHORIZATION_CODE_LENGTH).optional() }),
    response: z.object({}),
    errorCodes: ['recentSignInRequired'],
  },
} as const satisfies CallableContracts;
