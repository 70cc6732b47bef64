import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { AuthUser } from '../services/auth';
import { useServices } from '../services/services';
import { readCachedUser, removeCachedUser, writeCachedUser } from './cachedUser';

interface SessionState {
  user: AuthUser | undefined;
  /** The auth service no longer knows `user`. Local data stays usable, and syncs after the next sign-in. */
  isSignInExpired: boolean;
}

interface Session extends SessionState {
  /** Signs out and leaves the local records alone. */
  endSession: () => Promise<void>;
}

const SessionContext = createContext<Session | undefined>(undefined);

/** Starts from the cached user, because the auth service can take a minute to answer on a stalled network. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { auth, storage } = useServices();
  const [state, setState] = useState<SessionState>();

  useEffect(() => {
    function handleAuthChange(user: AuthUser | undefined): void {
      setState((current) => ({ user: user ?? current?.user, isSignInExpired: !user && current?.user !== undefined }));
      // After a failed write, the next start waits for the auth service.
      if (user) writeCachedUser(storage, user).catch(() => undefined);
    }

    const subscription = readCachedUser(storage).then((user) => {
      setState({ user, isSignInExpired: false });
      return auth.subscribe(handleAuthChange);
    });
    return () => void subscription.then((unsubscribe) => unsubscribe());
  }, [auth, storage]);

  const session = useMemo(() => {
    async function endSession(): Promise<void> {
      await auth.signOut();
      await removeCachedUser(storage);
      setState({ user: undefined, isSignInExpired: false });
    }
    return state && { ...state, endSession };
  }, [auth, storage, state]);

  return session && <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}
