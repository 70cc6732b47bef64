import { randomUUID } from 'node:crypto';

import type { AuthService, AuthUser } from '@/services/auth';
import { createFakeBackend } from '../../dev/fakes/fakeBackend';
import { createEmulatorClient, deleteApps, generateEmail, PASSWORD } from './emulatorClient';

afterAll(deleteApps);

/** The Auth emulator accepts unsigned JSON claims as an ID token. */
function buildCredential(provider: 'google' | 'apple') {
  return { provider, idToken: JSON.stringify({ sub: randomUUID(), email: generateEmail() }), rawNonce: 'nonce' };
}

describe.each([
  ['Firebase', createEmulatorClient],
  ['the fake', () => createFakeBackend().createClient()],
])('AuthService on %s', (_, createClient) => {
  let auth: AuthService;
  let user: AuthUser;

  const getReportedUser = () => new Promise((resolve) => auth.subscribeToUser(resolve));
  const buildPasswordCredential = (password = PASSWORD) =>
    ({ provider: 'password', email: user.email, password }) as const;

  beforeEach(async () => {
    auth = createClient().auth;
    user = await auth.signUp(generateEmail(), PASSWORD);
  });

  test('reports the user after sign-up', async () => {
    expect(await getReportedUser()).toEqual({ ...user, providers: ['password'] });
  });

  test('reports no user after sign-out', async () => {
    await auth.signOut();

    expect(await getReportedUser()).toBeUndefined();
  });

  test('signs in with a password', async () => {
    await auth.signOut();

    expect(await auth.signIn(buildPasswordCredential())).toEqual(user);
  });

  test('reauthenticates with a password', async () => {
    await expect(auth.reauthenticateUser(buildPasswordCredential())).resolves.toBeUndefined();
  });

  test.each(['google', 'apple'] as const)('signs in and reauthenticates with %s', async (provider) => {
    const credential = buildCredential(provider);

    expect((await auth.signIn(credential)).providers).toEqual([provider]);
    await expect(auth.reauthenticateUser(credential)).resolves.toBeUndefined();
  });

  test('answers a password reset alike for a known and an unknown email', async () => {
    await expect(auth.sendPasswordReset(user.email, 'ar')).resolves.toBeUndefined();
    await expect(auth.sendPasswordReset(generateEmail(), 'ar')).resolves.toBeUndefined();
  });

  test.each([
    ['a malformed email', 'invalidEmail', () => auth.signUp('mona', PASSWORD)],
    ['a short password', 'weakPassword', () => auth.signUp(generateEmail(), '12345')],
    ['a second sign-up', 'emailInUse', () => auth.signUp(user.email, PASSWORD)],
    ['a wrong password', 'wrongCredentials', () => auth.signIn(buildPasswordCredential('incorrect'))],
    [
      'an unknown email',
      'wrongCredentials',
      () => auth.signIn({ ...buildPasswordCredential(), email: generateEmail() }),
    ],
    ["another user's credential", 'userMismatch', () => auth.reauthenticateUser(buildCredential('google'))],
  ])('rejects %s with %s', async (_, reason, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ reason });
  });
});
