import type { Language } from '@safi/core/records';

export type AuthCredential =
  | { provider: 'password'; email: string; password: string }
  | { provider: 'google'; idToken: string }
  /** Apple receives the SHA-256 hash of `rawNonce`. */
  | { provider: 'apple'; idToken: string; rawNonce: string };

export type AuthProvider = AuthCredential['provider'];

export interface AuthUser {
  id: string;
  /** Empty when the provider shares none. */
  email: string;
  /** Empty when the provider shares none. */
  displayName: string;
  /** The providers that can reauthenticate this user. */
  providers: readonly AuthProvider[];
}

export type AuthErrorReason =
  | 'invalidEmail'
  | 'wrongCredentials'
  | 'emailInUse'
  | 'weakPassword'
  /** The email belongs to an account that signs in with another provider. */
  | 'differentProvider'
  /** A reauthentication credential belongs to another account. */
  | 'userMismatch'
  | 'userDisabled'
  | 'signedOut'
  | 'tooManyAttempts'
  | 'network'
  | 'unknown';

export class AuthError extends Error {
  readonly reason: AuthErrorReason;

  constructor(reason: AuthErrorReason, options?: ErrorOptions) {
    super(`authentication failed with reason "${reason}"`, options);
    this.name = 'AuthError';
    this.reason = reason;
  }
}

/** Every promise rejects with an `AuthError`. */
export interface AuthService {
  /**
   * Calls `listener` once the stored session is restored, which can take a minute on a stalled network, and then
   * on every sign-in and sign-out. Returns the function that unsubscribes.
   */
  subscribeToUser: (listener: (user: AuthUser | undefined) => void) => () => void;
  signUp: (email: string, password: string) => Promise<AuthUser>;
  /** A Google or Apple credential creates the account on first use. */
  signIn: (credential: AuthCredential) => Promise<AuthUser>;
  reauthenticateUser: (credential: AuthCredential) => Promise<void>;
  /** Also resolves for an unknown `email`, so that it reveals no account. */
  sendPasswordReset: (email: string, language: Language) => Promise<void>;
  signOut: () => Promise<void>;
}
