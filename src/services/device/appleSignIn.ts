import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { AppleIdentity } from '../socialSignIn';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export async function requestAppleIdentity(): Promise<AppleIdentity | undefined> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken || !authorizationCode) throw new Error('Apple returned no identityToken or authorizationCode.');
    const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
    return { identityToken, rawNonce, authorizationCode, fullName: nameParts.join(' ') || undefined };
  } catch (error) {
    if (isCancellation(error)) return undefined;
    throw error;
  }
}
