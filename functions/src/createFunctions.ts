import { CALLABLE_NAMES, FUNCTIONS_REGION } from '@safi/core/api';
import { setGlobalOptions } from 'firebase-functions/options';

import { defineCallable } from './platform/defineCallable';
import { defineReceiveAlert } from './platform/defineReceiveAlert';
import { redactBodyParserErrors } from './platform/logging';
import type { ServerServices } from './serverServices';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(services: ServerServices): Record<string, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION });
  redactBodyParserErrors();

  return {
    ...Object.fromEntries(CALLABLE_NAMES.map((name) => [name, defineCallable(name, services)])),
    receiveAlert: defineReceiveAlert(services),
  };
}
