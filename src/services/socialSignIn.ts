import type { ComponentType } from 'react';

export type SocialProvider = 'google' | 'apple';

export interface GoogleIdentity {
  idToken: string;
}

export interface AppleIdentity {
  identityToken: string;
  /** `identityToken` holds the SHA-256 of this value. */
  rawNonce: string;
  /** Single-use. The server exchanges it to revoke the sign-in when the account is deleted. */
  authorizationCode: string;
  /** Apple sends the name on the first sign-in only. */
  fullName?: string;
}

export interface AppleButtonProps {
  colorScheme: 'light' | 'dark';
  onPress: () => void;
}

/** Each prompt resolves to undefined when the user cancels, and rejects on any other failure. */
export interface SocialSignIn {
  getAvailableProviders: () => Promise<SocialProvider[]>;
  requestGoogleIdentity: () => Promise<GoogleIdentity | undefined>;
  requestAppleIdentity: () => Promise<AppleIdentity | undefined>;
  /** The system's button, which Apple's guidelines ask for. iOS draws its logo and label. */
  AppleButton: ComponentType<AppleButtonProps>;
}
