import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

import type { AuthAdmin } from '../serverServices';

function ignoreUnknownUser(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

export function createFirebaseAuthAdmin(auth: Auth): AuthAdmin {
  return { deleteUser: (userId) => auth.deleteUser(userId).catch(ignoreUnknownUser) };
}
