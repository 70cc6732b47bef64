import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signOut,
  type Auth,
  type AuthCredential as FirebaseCredential,
  type User,
} from 'firebase/auth';

import { AuthError, type AuthCredential, type AuthProvider, type AuthService, type AuthUser } from '../auth';
import { toAuthError } from './toAuthError';

const PROVIDER_BY_ID: Record<string, AuthProvider> = {
  password: 'password',
  'google.com': 'google',
  'apple.com': 'apple',
};

function toAuthUser(user: User): AuthUser {
  return {
    id: user.uid,
    email: user.email ?? '',
    displayName: user.displayName ?? '',
    providers: user.providerData.flatMap(({ providerId }) => PROVIDER_BY_ID[providerId] ?? []),
  };
}

function toFirebaseCredential(credential: AuthCredential): FirebaseCredential {
  switch (credential.provider) {
    case 'password':
      return EmailAuthProvider.credential(credential.email, credential.password);
    case 'google':
      return GoogleAuthProvider.credential(credential.idToken);
    case 'apple':
      return new OAuthProvider('apple.com').credential({ idToken: credential.idToken, rawNonce: credential.rawNonce });
  }
}

async function runAuthRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    throw toAuthError(error);
  }
}

function ignoreUnknownUser(error: unknown): void {
  if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
}

export function createFirebaseAuth(auth: Auth): AuthService {
  return {
    subscribeToUser: (listener) => onAuthStateChanged(auth, (user) => listener(user ? toAuthUser(user) : undefined)),
    signUp: (email, password) =>
      runAuthRequest(async () => {
        const { user } = await createUserWithEmailAndPassword(auth, email, password);
        return toAuthUser(user);
      }),
    signIn: (credential) =>
      runAuthRequest(async () => {
        const { user } = await signInWithCredential(auth, toFirebaseCredential(credential));
        return toAuthUser(user);
      }),
    reauthenticateUser: (credential) =>
      runAuthRequest(async () => {
        if (!auth.currentUser) throw new AuthError('signedOut');
        await reauthenticateWithCredential(auth.currentUser, toFirebaseCredential(credential));
      }),
    sendPasswordReset: (email, language) =>
      runAuthRequest(async () => {
        auth.languageCode = language;
        await sendPasswordResetEmail(auth, email).catch(ignoreUnknownUser);
      }),
    signOut: () => runAuthRequest(() => signOut(auth)),
  };
}
