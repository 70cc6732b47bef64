import { HOUR_MS } from '@safi/core/calendar';

import type { CallableHandler } from '../shared/callableHandler';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { storeIntakeToken } from './intakeTokens';
import { updateIntakeStatus } from './updateIntakeStatus';

const TOKEN_RATE_LIMIT: RateLimit = { name: 'createIntakeToken', maxRequestCount: 60, windowMs: HOUR_MS };

export const createIntakeToken: CallableHandler<'createIntakeToken'> = async ({ locale }, { userId }, services) => {
  await enforceRateLimit(services, TOKEN_RATE_LIMIT, userId);
  await updateIntakeStatus(services.database, userId, { tokenCreatedAt: services.getNow() });

  // Stored last, so that a failed call leaves the previous token valid.
  const token = services.generateSecret();
  await storeIntakeToken(services.database, token, { userId, locale });
  return { token };
};
