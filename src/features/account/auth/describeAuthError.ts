import { ApiError } from '@safi/core/api';

import type { PlainTranslationKey } from '@/i18n';
import { AuthError, type AuthErrorReason } from '@/services/auth';

interface AuthErrorDescription {
  /** The form field that caused the error, or `root` when none did. */
  field: 'email' | 'password' | 'root';
  messageKey: PlainTranslationKey;
}

const FIELD_BY_REASON: Partial<Record<AuthErrorReason, AuthErrorDescription['field']>> = {
  invalidEmail: 'email',
  emailInUse: 'email',
  wrongCredentials: 'password',
  weakPassword: 'password',
};

function getReason(error: unknown): AuthErrorReason {
  if (error instanceof AuthError) return error.reason;
  return error instanceof ApiError && error.code === 'network' ? 'network' : 'unknown';
}

export function describeAuthError(error: unknown): AuthErrorDescription {
  const reason = getReason(error);
  return { field: FIELD_BY_REASON[reason] ?? 'root', messageKey: `auth.errors.${reason}` };
}
