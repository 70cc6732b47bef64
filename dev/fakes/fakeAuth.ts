import { AuthError, type AuthCredential, type AuthProvider, type AuthService, type AuthUser } from '@/services/auth';

/** Firebase's default password policy. */
const MIN_PASSWORD_LENGTH = 6;

export interface FakeAccount {
  userId: string;
  email: string;
  /** Absent for a Google or Apple account. */
  password?: string;
  displayName?: string;
  /** Defaults to `password`. */
  provider?: AuthProvider;
  /** The Google or Apple token that signs in to this account. */
  idToken?: string;
}

export interface FakeAuth extends AuthService {
  getUser: () => AuthUser | undefined;
  passwordResetEmails: string[];
}

interface FakeAuthOptions {
  /** Shared by every client of one server. Sign-up appends to it. */
  accounts: FakeAccount[];
  signedInUserId?: string;
  isOnline: () => boolean;
}

function toAuthUser({ userId, email, displayName = '', provider = 'password' }: FakeAccount): AuthUser {
  return { id: userId, email, displayName, providers: [provider] };
}

function matchesCredential(account: FakeAccount, credential: AuthCredential): boolean {
  return credential.provider === 'password'
    ? account.email === credential.email.toLowerCase() && account.password === credential.password
    : account.provider === credential.provider && account.idToken === credential.idToken;
}

export function createFakeAuth({ accounts, signedInUserId, isOnline }: FakeAuthOptions): FakeAuth {
  const listeners = new Set<(user: AuthUser | undefined) => void>();
  const passwordResetEmails: string[] = [];
  let currentUser = accounts.map(toAuthUser).find(({ id }) => id === signedInUserId);

  function setUser<User extends AuthUser | undefined>(user: User): User {
    currentUser = user;
    for (const listener of listeners) listener(user);
    return user;
  }

  function createAccount(fields: Omit<FakeAccount, 'userId'>): FakeAccount {
    const account = { ...fields, userId: `account${accounts.length + 1}` };
    accounts.push(account);
    return account;
  }

  function signUp(email: string, password: string): AuthUser {
    if (!email.includes('@')) throw new AuthError('invalidEmail');
    if (password.length < MIN_PASSWORD_LENGTH) throw new AuthError('weakPassword');
    if (accounts.some((account) => account.email === email)) throw new AuthError('emailInUse');
    return setUser(toAuthUser(createAccount({ email, password })));
  }

  function signIn(credential: AuthCredential): AuthUser {
    const account = accounts.find((candidate) => matchesCredential(candidate, credential));
    if (account) return setUser(toAuthUser(account));
    if (credential.provider === 'password') throw new AuthError('wrongCredentials');

    const { provider, idToken } = credential;
    return setUser(toAuthUser(createAccount({ provider, idToken, email: `${provider}@example.com` })));
  }

  function reauthenticateUser(credential: AuthCredential): void {
    if (!currentUser) throw new AuthError('signedOut');
    const account = accounts.find((candidate) => matchesCredential(candidate, credential));
    if (!account && credential.provider === 'password') throw new AuthError('wrongCredentials');
    if (account?.userId !== currentUser.id) throw new AuthError('userMismatch');
  }

  function sendRequest<Result>(handleRequest: () => Result): Promise<Result> {
    return isOnline() ? Promise.resolve().then(handleRequest) : Promise.reject(new AuthError('network'));
  }

  return {
    passwordResetEmails,
    getUser: () => currentUser,
    subscribeToUser(listener) {
      listeners.add(listener);
      // Firebase also reports the restored session asynchronously.
      void Promise.resolve().then(() => listeners.has(listener) && listener(currentUser));
      return () => listeners.delete(listener);
    },
    signUp: (email, password) => sendRequest(() => signUp(email.toLowerCase(), password)),
    signIn: (credential) => sendRequest(() => signIn(credential)),
    reauthenticateUser: (credential) => sendRequest(() => reauthenticateUser(credential)),
    sendPasswordReset: (email) =>
      sendRequest(() => {
        passwordResetEmails.push(email);
      }),
    signOut: () => Promise.resolve(setUser(undefined)),
  };
}
