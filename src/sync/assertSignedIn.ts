import { hasRemoteErrorCode, RemoteStoreError } from '@/services/remoteStore';
import type { SyncContext } from './syncContext';

/**
 * Firestore answers an expired sign-in with the same denial as a broken rule. A signed-in user may always read
 * their own profile, so this rejects with `unauthenticated` when that read is denied too.
 */
export async function assertSignedIn({ store: { userId }, remoteStore }: SyncContext): Promise<void> {
  try {
    await remoteStore.readDocument({ collection: 'users', record: { id: userId } }, userId);
  } catch (error) {
    throw hasRemoteErrorCode(error, 'denied') ? new RemoteStoreError('unauthenticated', { cause: error }) : error;
  }
}
