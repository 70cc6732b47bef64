export { ApiError, isApiErrorCode, type ApiErrorCode } from './apiError';
export {
  CALLABLE_NAMES,
  CALLABLES,
  FUNCTIONS_REGION,
  type CallableName,
  type RequestOf,
  type ResponseOf,
} from './callables';
export { hashSecret } from './hashSecret';
export {
  INTAKE_TEST_TEXT,
  intakeLocaleSchema,
  intakeRequestSchema,
  type IntakeLocale,
  type IntakeRequest,
  type IntakeResponse,
} from './intake';
export { inviteEmailSchema, MAX_OWNED_LEDGER_COUNT, trimmedNameSchema } from './ledgers';
export { omitUndefined } from './omitUndefined';
