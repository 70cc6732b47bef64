import type { AuthenticationOutcome, AuthenticationPrompt, Biometrics, UnlockMethod } from '@/services/biometrics';

export interface FakeBiometrics extends Biometrics {
  shownPrompts: AuthenticationPrompt[];
  setUnlockMethod: (method: UnlockMethod) => void;
  /** Sets the outcome of later prompts. With `pending`, a prompt stays open until `completePrompt`. */
  setOutcome: (outcome: AuthenticationOutcome | 'pending') => void;
  completePrompt: (outcome: AuthenticationOutcome) => void;
}

export function createFakeBiometrics(): FakeBiometrics {
  const shownPrompts: AuthenticationPrompt[] = [];
  let unlockMethod: UnlockMethod = 'face';
  let promptOutcome: AuthenticationOutcome | 'pending' = 'success';
  let resolvePrompt: ((outcome: AuthenticationOutcome) => void) | undefined;

  return {
    getUnlockMethod: () => Promise.resolve(unlockMethod),
    authenticateUser: (prompt) => {
      if (unlockMethod === 'none') return Promise.resolve('unavailable');
      shownPrompts.push(prompt);
      if (promptOutcome !== 'pending') return Promise.resolve(promptOutcome);
      return new Promise((resolve) => {
        resolvePrompt = resolve;
      });
    },

    shownPrompts,
    setUnlockMethod: (method) => {
      unlockMethod = method;
    },
    setOutcome: (outcome) => {
      promptOutcome = outcome;
    },
    completePrompt: (outcome) => {
      if (!resolvePrompt) throw new Error('No biometric prompt is open.');
      resolvePrompt(outcome);
      resolvePrompt = undefined;
    },
  };
}
