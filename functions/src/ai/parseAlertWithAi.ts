import { ApiError } from '@safi/core/api';
import { DAY_MS } from '@safi/core/calendar';

import type { CallableHandler } from '../shared/callableHandler';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { requirePro } from '../shared/requirePro';
import { AI_INSTRUCTIONS } from './instructions';
import { parseAiReply } from './parseAiReply';

export const AI_RATE_LIMIT: RateLimit = { name: 'parseAlertWithAi', maxRequestCount: 30, windowMs: DAY_MS };

export const getAiStatus: CallableHandler<'getAiStatus'> = (_request, _caller, { aiProvider }) =>
  Promise.resolve({ providerName: aiProvider.getName() });

/** Stores neither the text nor the reply. */
export const parseAlertWithAi: CallableHandler<'parseAlertWithAi'> = async ({ text }, { userId }, services) => {
  const { aiProvider } = services;
  await requirePro(services, userId);
  if (aiProvider.getName() === undefined) throw new ApiError('aiUnavailable', 'the secret AI_PROVIDER is empty');
  await enforceRateLimit(services, AI_RATE_LIMIT, userId);

  const replyText = await aiProvider.completePrompt({ instructions: AI_INSTRUCTIONS, text });
  return { reading: parseAiReply(replyText, text) };
};
