import type { AuthCredential } from '@/services/auth';
import type { SocialProvider, SocialSignIn } from '@/services/socialSignIn';

/** A credential, with the values that only Apple sends beside it. */
export interface Identity {
  credential: AuthCredential;
  appleAuthorizationCode?: string;
  fullName?: string;
}

/** Shows the prompt of `provider`. Resolves to undefined when the user cancels it. */
export async function requestSocialIdentity(
  socialSignIn: SocialSignIn,
  provider: SocialProvider,
): Promise<Identity | undefined> {
  if (provider === 'google') {
    const googleIdentity = await socialSignIn.requestGoogleIdentity();
    return googleIdentity && { credential: { provider, idToken: googleIdentity.idToken } };
  }
  const appleIdentity = await socialSignIn.requestAppleIdentity();
  if (!appleIdentity) return undefined;
  const { identityToken, rawNonce, authorizationCode, fullName } = appleIdentity;
  return {
    credential: { provider, idToken: identityToken, rawNonce },
    appleAuthorizationCode: authorizationCode,
    fullName,
  };
}
