import type { AppleSignInApi } from '../../functions/src/serverServices';

/** Accepts every code and calls no server. */
export function createFakeAppleSignInApi(): AppleSignInApi {
  return { revokeAuthorization: () => Promise.resolve() };
}
