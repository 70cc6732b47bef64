import { isAvailableAsync as isAppleSignInAvailable } from 'expo-apple-authentication';

import type { SocialProvider, SocialSignIn } from '../socialSignIn';
import { requestAppleIdentity } from './appleSignIn';
import { isGoogleSignInConfigured, requestGoogleIdentity } from './googleSignIn';
import { SystemAppleButton } from './SystemAppleButton';

export const deviceSocialSignIn: SocialSignIn = {
  getAvailableProviders: async () => {
    const providers: SocialProvider[] = [];
    if (await isAppleSignInAvailable()) providers.push('apple');
    if (isGoogleSignInConfigured()) providers.push('google');
    return providers;
  },
  requestGoogleIdentity,
  requestAppleIdentity,
  AppleButton: SystemAppleButton,
};
