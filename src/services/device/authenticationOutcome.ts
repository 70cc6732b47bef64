import type { LocalAuthenticationError, LocalAuthenticationResult } from 'expo-local-authentication';

import type { AuthenticationOutcome } from '../biometrics';

// No error maps to `unavailable`: Android also reports `not_available` for a sensor that is only busy, and a caller
// may open the app when the phone has no screen lock.
const OUTCOME_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationOutcome>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  lockout: 'lockedOut',
};

export function getAuthenticationOutcome(result: LocalAuthenticationResult): AuthenticationOutcome {
  return result.success ? 'success' : (OUTCOME_BY_ERROR[result.error] ?? 'failed');
}
