import { CALLABLES, type CallableName } from './callables';

const COMMON_ERROR_CODES = [
  'unauthenticated',
  'invalidRequest',
  'proRequired',
  'rateLimited',
  /** No response arrived, so the request may or may not have run. */
  'network',
  'internal',
] as const;

export type ApiErrorCode = (typeof COMMON_ERROR_CODES | (typeof CALLABLES)[CallableName]['errorCodes'])[number];

const API_ERROR_CODES: readonly unknown[] = [
  ...COMMON_ERROR_CODES,
  ...Object.values(CALLABLES).flatMap(({ errorCodes }): readonly string[] => errorCodes),
];

/** Thrown by a server handler, and thrown again with the same `code` in the app. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message = `request failed with code "${code}"`, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function isApiErrorCode(value: unknown): value is ApiErrorCode {
  return API_ERROR_CODES.includes(value);
}
