import type { Instant } from '@safi/core/calendar';
import { createStore } from 'zustand/vanilla';

import { createErrorReporter } from '@/diagnostics';
import { subscribeToForeground } from '@/services/appLifecycle';
import type { AuthUser } from '@/services/auth';
import type { Services } from '@/services/services';
import type { ReadonlyStore } from '@/storage/recordStore';
import { readCachedSession, writeCachedSession, type Cleanup } from './cachedSession';
import { clearDeviceData } from './clearDeviceData';
import { revokeQueuedTokens } from './intakeTokenRevocation';

export interface SessionState {
  phase: 'starting' | 'ready' | 'ending';
  user: AuthUser | undefined;
  /** When `user` passed the sign-in screen. Undefined for a sign-in that the app found at start-up. */
  signedInAt?: Instant;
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

export function createSessionController(services: Services): SessionController {
  const { appLifecycle, auth, clock, connectivity, storage } = services;
  const state = createStore<SessionState>(() => ({ phase: 'starting', user: undefined, isSignInExpired: false }));
  let hasBeenSignedOut = false;

  function trySignOut(): Promise<boolean> {
    return auth.signOut().then(() => true, createErrorReporter('signOut', false));
  }

  function revokeTokens(): void {
    if (connectivity.isOnline()) revokeQueuedTokens(services).catch(createErrorReporter('revokeIntakeTokens'));
  }

  function handleAuthChange(authUser: AuthUser | undefined): void {
    const { phase, user } = state.getState();
    hasBeenSignedOut ||= !authUser;
    if (phase === 'ending') return;

    if (!authUser) {
      state.setState({ isSignInExpired: user !== undefined });
    } else if (user && user.id !== authUser.id) {
      // Only `endSession` changes the account, so that no outbox is abandoned and no notification is left behind.
      void trySignOut();
    } else {
      const signedInAt = !user && hasBeenSignedOut ? clock.getNow() : state.getState().signedInAt;
      state.setState({ user: authUser, signedInAt, isSignInExpired: false });
      void writeCachedSession(storage, { user: authUser, signedInAt });
    }
  }

  async function runCleanup(cleanup: Cleanup): Promise<void> {
    // This unmounts the account's screens and tasks, so that none writes after the cleanup.
    state.setState({ phase: 'ending', user: undefined, isSignInExpired: false });
    await writeCachedSession(storage, { pendingCleanup: cleanup });
    const [isSignedOut, isCleared] = await Promise.all([trySignOut(), clearDeviceData(services, cleanup)]);
    if (isSignedOut && isCleared) await writeCachedSession(storage, {});
    state.setState({ phase: 'ready', wasAccountDeleted: cleanup.scope === 'account' });
    revokeTokens();
  }

  /** Starts from the cached user, because the auth service can take a minute to answer on a stalled network. */
  async function restoreSession(): Promise<void> {
    const { user, signedInAt, pendingCleanup } = await readCachedSession(storage);
    if (pendingCleanup) await runCleanup(pendingCleanup);
    else state.setState({ phase: 'ready', user, signedInAt });
  }

  function startSession(): () => void {
    const subscription = restoreSession().then(() => auth.subscribeToUser(handleAuthChange));
    const unsubscribers = [
      connectivity.subscribeToStatus(revokeTokens),
      subscribeToForeground(appLifecycle, revokeTokens),
    ];
    revokeTokens();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      void subscription.then((unsubscribe) => unsubscribe());
    };
  }

  async function endSession(scope: Cleanup['scope']): Promise<void> {
    const { user } = state.getState();
    if (user) await runCleanup({ userId: user.id, scope });
  }

  return { state, startSession, endSession };
}
