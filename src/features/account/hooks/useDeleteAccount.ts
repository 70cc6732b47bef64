import { ApiError } from '@safi/core/api';
import { useRef } from 'react';

import { useServices } from '@/services/services';
import { useSession } from '@/session';
import { useRecordStore } from '@/storage';
import { useSignInAgain } from '../auth/hooks/useSignInAgain';
import type { Identity } from '../auth/identity';

/** Returns the function that deletes the account. It clears the phone only after the server has accepted. */
export function useDeleteAccount(): (identity: Identity) => Promise<void> {
  const { remoteStore, serverFunctions } = useServices();
  const { endSession } = useSession();
  const store = useRecordStore();
  const signInAgain = useSignInAgain();
  const hasUnansweredRequest = useRef(false);

  /** An unanswered request may have deleted the account, and with it the means to check a credential. */
  async function isAlreadyDeleted(): Promise<boolean> {
    if (!hasUnansweredRequest.current) return false;
    return remoteStore.isAccountDeleted(store.userId).catch((cause: unknown) => {
      throw new ApiError('network', undefined, { cause });
    });
  }

  async function requestDeletion({ credential, appleAuthorizationCode }: Identity): Promise<void> {
    await signInAgain(credential);
    hasUnansweredRequest.current = true;
    await serverFunctions.callFunction('deleteAccount', { appleAuthorizationCode });
  }

  return async (identity) => {
    if (!(await isAlreadyDeleted())) await requestDeletion(identity);
    await store.closeStore();
    await endSession('account');
  };
}
