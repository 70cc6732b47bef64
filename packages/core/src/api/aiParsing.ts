import { aiReadingSchema } from '@safi/core/capture';
import { MAX_ALERT_LENGTH } from '@safi/core/records';
import { z } from 'zod';

import type { CallableContracts } from './callableContract';

export const AI_CALLABLES = {
  /** `providerName` is absent when the operator has set no provider. */
  getAiStatus: {
    request: z.object({}),
    response: z.object({ providerName: z.string().optional() }),
    errorCodes: [],
  },
  /** Needs Pro. The request is strict, so that nothing but the text can be sent. */
  parseAlertWithAi: {
    request: z.strictObject({ text: z.string().min(1).max(MAX_ALERT_LENGTH) }),
    response: z.object({ reading: aiReadingSchema }),
    errorCodes: ['aiUnavailable', 'aiBusy', 'aiTimeout', 'aiInvalidReply', 'aiNoTransaction'],
  },
} as const satisfies CallableContracts;
