import { createStore } from 'zustand/vanilla';

import type { AuthService, AuthUser } from '@/services/auth';
import type { DeviceServices } from '@/services/deviceServices';
import type { ReadonlyStore } from '@/storage/recordStore';
import { readCachedSession, writeCachedSession, type Cleanup } from './cachedSession';
import { clearDeviceData } from './clearDeviceData';

export interface SessionState {
  phase: 'starting' | 'ready' | 'ending';
  user: AuthUser | undefined;
  /** The auth service has no session for `user`. Local data stays usable, and syncs after the next sign-in. */
  isSignInExpired: boolean;
  /** The previous session ended with the deletion of its account. */
  wasAccountDeleted?: boolean;
}

export interface SessionController {
  state: ReadonlyStore<SessionState>;
  /** Returns the function that stops following the auth service. */
  startSession: () => () => void;
  /** Signs out and removes `scope` from the phone. After a kill or a failure, the next start completes it. */
  endSession: (scope: Cleanup['scope']) => Promise<void>;
}

export function createSessionController(services: DeviceServices & { auth: AuthService }): SessionController {
  const { auth, storage } = services;
  const state = createStore<SessionState>(() => ({ phase: 'starting', user: undefined, isSignInExpired: false }));

  function trySignOut(): Promise<boolean> {
    return auth.signOut().then(
      () => true,
      () => false,
    );
  }

  function handleAuthChange(authUser: AuthUser | undefined): void {
    const { phase, user } = state.getState();
    if (phase === 'ending') return;

    if (!authUser) {
      state.setState({ isSignInExpired: user !== undefined });
    } else if (user && user.id !== authUser.id) {
      // Only `endSession` changes the account, so that no outbox is abandoned and no notification is left behind.
      void trySignOut();
    } else {
      state.setState({ user: authUser, isSignInExpired: false });
      void writeCachedSession(storage, { user: authUser });
    }
  }

  async function runCleanup(cleanup: Cleanup): Promise<void> {
    // This unmounts the account's screens and tasks, so that none writes after the cleanup.
    state.setState({ phase: 'ending', user: undefined, isSignInExpired: false });
    await writeCachedSession(storage, { pendingCleanup: cleanup });
    const [isSignedOut, isCleared] = await Promise.all([trySignOut(), clearDeviceData(services, cleanup)]);
    if (isSignedOut && isCleared) await writeCachedSession(storage, {});
    state.setState({ phase: 'ready', wasAccountDeleted: cleanup.scope === 'account' });
  }

  /** Starts from the cached user, because the auth service can take a minute to answer on a stalled network. */
  async function restoreSession(): Promise<void> {
    const { user, pendingCleanup } = await readCachedSession(storage);
    if (pendingCleanup) await runCleanup(pendingCleanup);
    else state.setState({ phase: 'ready', user });
  }

  function startSession(): () => void {
    const subscription = restoreSession().then(() => auth.subscribeToUser(handleAuthChange));
    return () => void subscription.then((unsubscribe) => unsubscribe());
  }

  async function endSession(scope: Cleanup['scope']): Promise<void> {
    const { user } = state.getState();
    if (user) await runCleanup({ userId: user.id, scope });
  }

  return { state, startSession, endSession };
}
