import type { DevicePlatform } from '@/services/deviceInfo';
import type { AppleButtonProps, SocialProvider, SocialSignIn } from '@/services/socialSignIn';
import { createFakeComponent } from './fakeComponent';

interface SocialAccount {
  email: string;
  name: string;
}

type PromptOutcome = 'success' | 'cancelled' | 'failed';

export interface FakeSocialSignIn extends SocialSignIn {
  shownPrompts: SocialProvider[];
  pressAppleButton: () => void;
  setAccount: (account: SocialAccount) => void;
  setOutcome: (outcome: PromptOutcome) => void;
}

export function createFakeSocialSignIn(platform: DevicePlatform): FakeSocialSignIn {
  const shownPrompts: SocialProvider[] = [];
  const appleButton = createFakeComponent<AppleButtonProps>('socialSignIn.AppleButton');
  let account: SocialAccount = { email: 'mona@example.com', name: 'Mona Adel' };
  let promptOutcome: PromptOutcome = 'success';

  /** The Auth emulator accepts plain JSON claims in place of a signed token. */
  function requestToken(provider: SocialProvider): Promise<string | undefined> {
    shownPrompts.push(provider);
    if (promptOutcome === 'failed') return Promise.reject(new Error(`The ${provider} sign-in prompt failed.`));
    if (promptOutcome === 'cancelled') return Promise.resolve(undefined);
    return Promise.resolve(JSON.stringify({ ...account, sub: `${provider}-${account.email}`, email_verified: true }));
  }

  return {
    getAvailableProviders: () => Promise.resolve(platform === 'ios' ? ['apple', 'google'] : ['google']),
    requestGoogleIdentity: async () => {
      const idToken = await requestToken('google');
      return idToken ? { idToken } : undefined;
    },
    requestAppleIdentity: async () => {
      const identityToken = await requestToken('apple');
      if (!identityToken) return undefined;
      return { identityToken, rawNonce: 'fake-nonce', authorizationCode: 'fake-code', fullName: account.name };
    },
    AppleButton: appleButton.Component,

    shownPrompts,
    pressAppleButton: () => appleButton.getMountedProps().onPress(),
    setAccount: (nextAccount) => {
      account = nextAccount;
    },
    setOutcome: (outcome) => {
      promptOutcome = outcome;
    },
  };
}
