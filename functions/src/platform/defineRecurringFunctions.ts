import { onSchedule } from 'firebase-functions/scheduler';

import { postDueRules } from '../recurring/postDueRules';
import type { ServerServices } from '../serverServices';

/** Hourly, because midnight differs by ledger. The rules that a timeout leaves over stay due for the next run. */
export function defineRecurringFunctions(services: ServerServices): Record<string, unknown> {
  return {
    postRecurringRules: onSchedule({ schedule: '1 * * * *', timeoutSeconds: 540 }, () => postDueRules(services)),
  };
}
