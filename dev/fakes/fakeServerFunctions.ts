import { ApiError, FUNCTIONS_REGION, type IntakeResponse } from '@safi/core/api';

import type { ServerFunctions } from '@/services/serverFunctions';
import type { AlertReceiver } from '../../functions/src/intake/receiveAlert';
import { runCallable } from '../../functions/src/runCallable';
import type { ServerServices } from '../../functions/src/serverServices';
import { PROJECT_ID } from '../emulators/emulatorConfig';
import type { FakeAuth } from './fakeAuth';

interface FakeServerFunctionsOptions {
  services: ServerServices;
  alertReceiver: AlertReceiver;
  auth: FakeAuth;
  isOnline: () => boolean;
}

/** Runs the real handlers in this process. The signed-in user always counts as just authenticated. */
export function createFakeServerFunctions(options: FakeServerFunctionsOptions): ServerFunctions {
  const { services, alertReceiver, auth, isOnline } = options;

  async function requestIntake(method: string, token: string, body?: unknown): Promise<IntakeResponse> {
    if (!isOnline()) throw new ApiError('network');
    return alertReceiver.receiveRequest({ method, authorization: `Bearer ${token}`, body });
  }

  return {
    intakeUrl: `https://${FUNCTIONS_REGION}-${PROJECT_ID}.cloudfunctions.net/receiveAlert`,
    async callFunction(name, request) {
      if (!isOnline()) throw new ApiError('network');
      const user = auth.getUser();
      const caller = user && { userId: user.id, email: user.email, authenticatedAt: services.getNow() };
      return runCallable(name, request, caller, services);
    },
    postToIntake: (token, request) => requestIntake('POST', token, request),
    revokeIntakeToken: (token) => requestIntake('DELETE', token),
  };
}
