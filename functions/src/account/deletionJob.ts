import { HOUR_MS } from '@safi/core/calendar';
import { instantSchema } from '@safi/core/records';
import { z } from 'zod';

import type { ServerServices } from '../serverServices';
import { DELETION_STEPS } from './deletionSteps';

/** One document for each user id. */
export const DELETION_JOBS_PATH = 'accountDeletions';

/** An ID token stays valid for up to an hour after its user is deleted, so another phone can still write. */
export const FINAL_PASS_DELAY_MS = 2 * HOUR_MS;

const deletionJobSchema = z.object({ requestedAt: instantSchema, firstPassEndedAt: instantSchema.optional() });

function getJobPath(userId: string): string {
  return `${DELETION_JOBS_PATH}/${userId}`;
}

export async function createDeletionJob({ database, getNow }: ServerServices, userId: string): Promise<void> {
  await database.createDocument(getJobPath(userId), { requestedAt: getNow() });
}

/** Runs every step once. The job ends with the first complete pass that begins after the last token has expired. */
export async function runDeletionPass(services: ServerServices, userId: string): Promise<void> {
  const { database, getNow } = services;
  const job = deletionJobSchema.optional().parse(await database.getDocument(getJobPath(userId)));
  if (!job) return;

  const startedAt = getNow();
  for (const runStep of DELETION_STEPS) await runStep(services, userId);

  if (job.firstPassEndedAt === undefined) {
    await database.setDocument(getJobPath(userId), { ...job, firstPassEndedAt: getNow() });
  } else if (startedAt - job.firstPassEndedAt >= FINAL_PASS_DELAY_MS) {
    await database.deleteRecursively(getJobPath(userId));
  }
}

/** Runs one pass of every open job. A job that fails does not block the others. */
export async function resumeDeletionJobs(services: ServerServices): Promise<void> {
  for (const { id } of await services.database.listDocuments(DELETION_JOBS_PATH)) {
    await runDeletionPass(services, id).catch((error: unknown) => services.logFailure('runDeletionPass', error));
  }
}
