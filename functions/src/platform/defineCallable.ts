import { ApiError, omitUndefined, type ApiErrorCode, type CallableName } from '@safi/core/api';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  type HttpsFunction,
} from 'firebase-functions/https';

import { runCallable } from '../runCallable';
import type { ServerServices } from '../serverServices';
import type { Caller } from '../shared/callableHandler';
import { logFailure } from './logging';

const STATUS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  proRequired: 'permission-denied',
  rateLimited: 'resource-exhausted',
  internal: 'internal',
};

function getCaller({ auth }: CallableRequest<unknown>): Caller | undefined {
  return auth && { userId: auth.uid, email: auth.token.email ?? '', authenticatedAt: auth.token.auth_time * 1000 };
}

function toHttpsError({ code, message }: ApiError): HttpsError {
  return new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, code);
}

/** Exposes the handler of `name` as a callable function. The details of every error are its `ApiErrorCode`. */
export function defineCallable(
  name: CallableName,
  services: ServerServices,
  secrets: CallableOptions['secrets'] = [],
): HttpsFunction {
  return onCall<unknown>({ secrets }, async (request) => {
    try {
      return omitUndefined(await runCallable(name, request.data, getCaller(request), services));
    } catch (error) {
      const isApiError = error instanceof ApiError;
      // An `ApiError` without a cause is an expected refusal.
      if (!isApiError || error.cause) logFailure(name, error);
      throw toHttpsError(isApiError ? error : new ApiError('internal'));
    }
  });
}
