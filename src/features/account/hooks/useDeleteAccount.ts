import { ApiError } from '@safi/core/api';
import { useRef } from 'react';

import { useServices } from '@/services/services';
import { useSession } from '@/session';
import { useRecordStore } from '@/storage';
import { useSignInAgain } from '../auth/hooks/useSignInAgain';
import type { Identity } from '../auth/identity';

/** Returns the function that deletes the account. It clears the phone only after the server has accepted. */
export function useDeleteAccount(): (identity: Identity) => Promise<void> {
  const { serverFunctions } = useServices();
  const { endSession } = useSession();
  const store = useRecordStore();
  const signInAgain = useSignInAgain();
  const hasUnansweredRequest = useRef(false);

  return async ({ credential, appleAuthorizationCode }) => {
    // An unanswered request may have deleted the sign-in. The server still checks the time of the last one.
    if (!hasUnansweredRequest.current) await signInAgain(credential);
    try {
      await serverFunctions.callFunction('deleteAccount', { appleAuthorizationCode });
    } catch (error) {
      hasUnansweredRequest.current = error instanceof ApiError && error.code === 'network';
      throw error;
    }
    await store.closeStore();
    await endSession('account');
  };
}
