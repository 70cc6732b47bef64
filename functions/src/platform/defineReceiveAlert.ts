import { onRequest, type HttpsFunction } from 'firebase-functions/https';

import { buildIntakeResponse } from '../intake/intakeOutcomes';
import { createAlertReceiver } from '../intake/receiveAlert';
import type { ServerServices } from '../serverServices';
import { logFailure } from './logging';

export function defineReceiveAlert(services: ServerServices): HttpsFunction {
  const { receiveRequest } = createAlertReceiver(services);

  return onRequest({ invoker: 'public' }, async (request, response) => {
    const { status, message } = await receiveRequest({
      method: request.method,
      authorization: request.get('Authorization'),
      body: request.body,
    }).catch((error: unknown) => {
      logFailure('receiveAlert', error);
      return buildIntakeResponse('serverError');
    });
    response.status(status).json({ message });
  });
}
