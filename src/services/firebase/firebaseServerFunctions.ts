import {
  ApiError,
  CALLABLES,
  isApiErrorCode,
  omitUndefined,
  type CallableName,
  type IntakeResponse,
  type RequestOf,
  type ResponseOf,
} from '@safi/core/api';
import { FunctionsError, httpsCallableFromURL, type Functions } from 'firebase/functions';
import { z } from 'zod';

import type { ServerFunctions } from '../serverFunctions';

const INTAKE_TIMEOUT_MS = 30_000;

const intakeBodySchema = z.object({ message: z.string() });

/** The server puts a code in the details of every error, so an SDK error without one never reached a handler. */
function toApiError(error: unknown): ApiError {
  if (!(error instanceof FunctionsError)) return new ApiError('internal', undefined, { cause: error });
  if (isApiErrorCode(error.details)) return new ApiError(error.details, error.message);
  return new ApiError(error.code === 'functions/unauthenticated' ? 'unauthenticated' : 'network', undefined, {
    cause: error,
  });
}

async function requestIntake(intakeUrl: string, token: string, { method, body }: RequestInit): Promise<IntakeResponse> {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), INTAKE_TIMEOUT_MS);
  try {
    const response = await fetch(intakeUrl, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body,
      signal: abortController.signal,
    });
    return { status: response.status, message: intakeBodySchema.parse(await response.json()).message };
  } catch (error) {
    // A body of another shape comes from a proxy or a captive portal, not from the intake.
    throw new ApiError('network', undefined, { cause: error });
  } finally {
    clearTimeout(timeoutId);
  }
}

export function createFirebaseServerFunctions(functions: Functions, functionsUrl: string): ServerFunctions {
  const intakeUrl = `${functionsUrl}/receiveAlert`;

  async function callFunction<Name extends CallableName>(
    name: Name,
    request: RequestOf<Name>,
  ): Promise<ResponseOf<Name>> {
    try {
      const { data } = await httpsCallableFromURL(functions, `${functionsUrl}/${name}`)(omitUndefined(request));
      return CALLABLES[name].response.parse(data) as ResponseOf<Name>;
    } catch (error) {
      throw toApiError(error);
    }
  }

  return {
    callFunction,
    intakeUrl,
    postToIntake: (token, request) =>
      requestIntake(intakeUrl, token, { method: 'POST', body: JSON.stringify(request) }),
    revokeIntakeToken: (token) => requestIntake(intakeUrl, token, { method: 'DELETE' }),
  };
}
