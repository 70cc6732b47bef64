import { INTAKE_TEST_TEXT, intakeRequestSchema, type IntakeResponse } from '@safi/core/api';
import { HOUR_MS, MINUTE_MS } from '@safi/core/calendar';
import { bankPatternSchema, type Alert } from '@safi/core/capture';

import type { ServerServices } from '../serverServices';
import { cacheResult } from '../shared/cacheResult';
import { listValidDocuments } from '../shared/listValidDocuments';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';
import { captureAlert } from './captureAlert';
import { buildIntakeResponse, type IntakeOutcome } from './intakeOutcomes';
import { deleteIntakeToken, findTokenOwner, type TokenOwner } from './intakeTokens';
import { loadUserLocale, type UserLocale } from './loadUserLocale';
import { updateIntakeStatus } from './updateIntakeStatus';

const INTAKE_RATE_LIMIT: RateLimit = { name: 'receiveAlert', maxRequestCount: 600, windowMs: HOUR_MS };
const BANK_PATTERNS_MAX_AGE_MS = 5 * MINUTE_MS;
const BEARER_TOKEN_PATTERN = /^Bearer +(\S+)$/i;

interface IntakeHttpRequest {
  method: string;
  /** The value of the `Authorization` header. */
  authorization: string | undefined;
  body: unknown;
}

export interface AlertReceiver {
  /** Handles `POST` and `DELETE /receiveAlert`, whose public contract is docs/intake.md. */
  receiveRequest: (request: IntakeHttpRequest) => Promise<IntakeResponse>;
  /** Handles the body of a request whose token is already verified. */
  receiveFromUser: (owner: TokenOwner, body: unknown) => Promise<IntakeResponse>;
}

export function createAlertReceiver(services: ServerServices): AlertReceiver {
  const { database, getNow } = services;
  const getBankPatterns = cacheResult(
    () => listValidDocuments(database, bankPatternSchema, 'bankPatterns'),
    BANK_PATTERNS_MAX_AGE_MS,
    getNow,
  );

  async function handleAlert(alert: Alert, userId: string, { country, timeZone }: UserLocale): Promise<IntakeOutcome> {
    if (alert.text.trim() === INTAKE_TEST_TEXT) {
      await updateIntakeStatus(database, userId, { lastTestAt: getNow() });
      return 'tested';
    }

    const context = { country, timeZone, bankPatterns: await getBankPatterns() };
    const outcome = await captureAlert(services, userId, alert, context);
    await updateIntakeStatus(database, userId, { lastReceivedAt: getNow() });
    return outcome;
  }

  async function handleBody(body: unknown, userId: string, locale: UserLocale): Promise<IntakeOutcome> {
    const { data, error } = intakeRequestSchema.safeParse(body);
    if (error) {
      const isTextTooLong = error.issues.some(({ code, path }) => code === 'too_big' && path[0] === 'text');
      return isTextTooLong ? 'textTooLong' : 'invalidBody';
    }
    if (!(await consumeRateLimit(services, INTAKE_RATE_LIMIT, userId))) return 'rateLimited';

    const { text, sender, channel, receivedAt } = data;
    const alert = {
      text,
      sender: sender ?? '',
      channel: channel ?? 'sms',
      receivedAt: receivedAt ?? getNow(),
      isFromAutomation: !receivedAt,
    };
    return handleAlert(alert, userId, locale);
  }

  async function receiveFromUser(owner: TokenOwner, body: unknown): Promise<IntakeResponse> {
    const locale = await loadUserLocale(database, owner);
    return buildIntakeResponse(await handleBody(body, owner.userId, locale), locale.language);
  }

  async function receiveRequest({ method, authorization, body }: IntakeHttpRequest): Promise<IntakeResponse> {
    if (method !== 'POST' && method !== 'DELETE') return buildIntakeResponse('invalidMethod');

    const token = authorization?.match(BEARER_TOKEN_PATTERN)?.[1];
    const owner = token && (await findTokenOwner(database, token));
    if (!owner) return buildIntakeResponse('invalidToken');
    if (method === 'POST') return receiveFromUser(owner, body);
    await deleteIntakeToken(database, token, owner);
    return buildIntakeResponse('revoked');
  }

  return { receiveRequest, receiveFromUser };
}
