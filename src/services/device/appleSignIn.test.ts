import { signInAsync } from 'expo-apple-authentication';

import { requestAppleIdentity } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({ AppleAuthenticationScope: {}, signInAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: (algorithm: string, text: string) => Promise.resolve(`${algorithm}(${text})`),
  randomUUID: () => 'nonce',
}));

const signInMock = signInAsync as jest.Mock;

test('sends Apple the hash of the nonce that it returns', async () => {
  signInMock.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code', fullName: null });

  const identity = await requestAppleIdentity();

  expect(signInMock).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: `SHA-256(${identity?.rawNonce})` }));
});

test.each([
  [{ givenName: 'Mona', familyName: 'Adel' }, 'Mona Adel'],
  [{ givenName: null, familyName: null }, undefined],
])('joins the name %j as %s', async (fullName, expectedName) => {
  signInMock.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code', fullName });

  expect(await requestAppleIdentity()).toHaveProperty('fullName', expectedName);
});

test('resolves to undefined when the user cancels', async () => {
  signInMock.mockRejectedValue(Object.assign(new Error('cancelled'), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await requestAppleIdentity()).toBeUndefined();
});

test('rejects on any other failure', async () => {
  signInMock.mockRejectedValue(Object.assign(new Error('failed'), { code: 'ERR_REQUEST_FAILED' }));

  await expect(requestAppleIdentity()).rejects.toThrow('failed');
});
