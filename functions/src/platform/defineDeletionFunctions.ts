import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { DELETION_JOBS_PATH, resumeDeletionJobs, runDeletionPass } from '../account/deletionJob';
import type { ServerServices } from '../serverServices';
import { logFailure } from './logging';

/** The maximum for an event function. A pass that exceeds it continues at the next scheduled run. */
const TIMEOUT_SECONDS = 540;

export function defineDeletionFunctions(services: ServerServices): Record<string, unknown> {
  return {
    startAccountDeletion: onDocumentCreated(
      { document: `${DELETION_JOBS_PATH}/{userId}`, timeoutSeconds: TIMEOUT_SECONDS },
      ({ params }) =>
        runDeletionPass(services, params.userId).catch((error: unknown) => logFailure('startAccountDeletion', error)),
    ),
    resumeAccountDeletions: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: TIMEOUT_SECONDS }, () =>
      resumeDeletionJobs(services),
    ),
  };
}
