import { ApiError } from '@safi/core/api';
import { MINUTE_MS } from '@safi/core/calendar';

import type { CallableHandler } from '../shared/callableHandler';
import { createDeletionJob } from './deletionJob';
import { revokeAccess } from './deletionSteps';

export const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

export const deleteAccount: CallableHandler<'deleteAccount'> = async (request, caller, services) => {
  const { appleSignIn, getNow, logFailure } = services;
  if (getNow() - caller.authenticatedAt > MAX_SIGN_IN_AGE_MS) {
    throw new ApiError('recentSignInRequired', `the last sign-in is more than ${MAX_SIGN_IN_AGE_MS} ms old`);
  }

  // The stored job guarantees the deletion, so no later failure fails the request.
  await createDeletionJob(services, caller.userId);
  await revokeAccess(services, caller.userId).catch((error: unknown) => logFailure('revokeAccess', error));
  if (request.appleAuthorizationCode) {
    await appleSignIn
      .revokeAuthorization(request.appleAuthorizationCode)
      .catch((error: unknown) => logFailure('revokeAppleAuthorization', error));
  }
  return {};
};
