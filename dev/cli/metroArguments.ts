import { availableParallelism } from 'node:os';

/** By default Metro uses only one of two cores. */
export const METRO_WORKER_ARGUMENTS = ['--max-workers', String(availableParallelism())];
