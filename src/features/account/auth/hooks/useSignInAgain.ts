import { AuthError, type AuthCredential } from '@/services/auth';
import { useServices } from '@/services/services';
import { useSession } from '@/session';

/** Returns the function that renews the sign-in of the session's user. It rejects another account's credential. */
export function useSignInAgain(): (credential: AuthCredential) => Promise<void> {
  const { auth } = useServices();
  const { user, isSignInExpired } = useSession();

  return async (credential) => {
    if (!isSignInExpired) return auth.reauthenticateUser(credential);
    const { id } = await auth.signIn(credential);
    if (id !== user?.id) throw new AuthError('userMismatch');
  };
}
