/** The strongest method that is enrolled. `none` means that the phone has no screen lock. */
export type UnlockMethod = 'face' | 'fingerprint' | 'passcode' | 'none';

/** `unavailable` means that the phone has no screen lock, so a retry cannot succeed. */
export type AuthenticationOutcome = 'success' | 'cancelled' | 'failed' | 'lockedOut' | 'unavailable';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  getUnlockMethod: () => Promise<UnlockMethod>;
  /** Falls back to the phone's passcode. */
  authenticateUser: (prompt: AuthenticationPrompt) => Promise<AuthenticationOutcome>;
}
