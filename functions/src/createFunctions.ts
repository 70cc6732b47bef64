import { CALLABLE_NAMES, FUNCTIONS_REGION } from '@safi/core/api';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';

import { defineBillingFunctions } from './platform/defineBillingFunctions';
import { defineCallable } from './platform/defineCallable';
import { defineDeletionFunctions } from './platform/defineDeletionFunctions';
import { defineReceiveAlert } from './platform/defineReceiveAlert';
import { defineRecurringFunctions } from './platform/defineRecurringFunctions';
import { redactBodyParserErrors } from './platform/logging';
import type { ServerServices } from './serverServices';

/** Per function. The default of 100 can exceed a new project's CPU quota, and bounds no bill. */
const MAX_INSTANCE_COUNT = 10;

/** A function can read only the secrets that are listed under its name. */
type SecretsByFunction = Record<string, GlobalOptions['secrets']>;

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(services: ServerServices, secrets: SecretsByFunction = {}): Record<string, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCE_COUNT });
  redactBodyParserErrors();

  return {
    ...Object.fromEntries(CALLABLE_NAMES.map((name) => [name, defineCallable(name, services, secrets[name])])),
    ...defineBillingFunctions(services, secrets),
    ...defineDeletionFunctions(services),
    ...defineRecurringFunctions(services),
    receiveAlert: defineReceiveAlert(services),
  };
}
