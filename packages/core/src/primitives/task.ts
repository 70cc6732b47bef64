import { splitIntoChunks } from './lists';

/** Awaited between units of work, so that the caller can render a frame, or reject to cancel. `ratio` is 0 to 1. */
export type ProgressListener = (ratio: number) => Promise<void>;

/** A computation that yields its progress, from 0 to 1, wherever it can pause. */
export type Task<Result> = Generator<number, Result, void>;

/** The part of the whole work that one stage covers. */
type ProgressRange = readonly [startRatio: number, endRatio: number];

const CHUNK_SIZE = 250;

function scaleRatio(ratio: number, [startRatio, endRatio]: ProgressRange): number {
  return startRatio + ratio * (endRatio - startRatio);
}

export function scaleProgress(
  onProgress: ProgressListener | undefined,
  ...range: ProgressRange
): ProgressListener | undefined {
  return onProgress && ((ratio) => onProgress(scaleRatio(ratio, range)));
}

export function* mapInChunks<Value, Result>(
  values: readonly Value[],
  mapValue: (value: Value, index: number) => Result,
  range: ProgressRange = [0, 1],
): Task<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(values, CHUNK_SIZE)) {
    for (const value of chunk) results.push(mapValue(value, results.length));
    yield scaleRatio(results.length / values.length, range);
  }
  return results;
}

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export async function runTask<Result>(task: Task<Result>, onProgress?: ProgressListener): Promise<Result> {
  let step = task.next();
  for (; !step.done; step = task.next()) await onProgress?.(step.value);
  return step.value;
}

export function mapWithProgress<Value, Result>(
  values: readonly Value[],
  mapValue: (value: Value, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  return runTask(mapInChunks(values, mapValue), onProgress);
}
