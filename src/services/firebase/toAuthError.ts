import { FirebaseError } from 'firebase/app';

import { AuthError, type AuthErrorReason } from '../auth';

const REASON_BY_CODE: Record<string, AuthErrorReason> = {
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-email': 'invalidEmail',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/missing-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/account-exists-with-different-credential': 'differentProvider',
  'auth/user-mismatch': 'userMismatch',
  'auth/user-disabled': 'userDisabled',
  'auth/user-token-expired': 'signedOut',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
};

export function toAuthError(error: unknown): AuthError {
  if (error instanceof AuthError) return error;
  const reason = error instanceof FirebaseError ? REASON_BY_CODE[error.code] : undefined;
  return new AuthError(reason ?? 'unknown', { cause: error });
}
