import { splitIntoChunks } from '../lists';

/** Awaited between units of work, so that the caller can render a frame, or reject to cancel. `ratio` is 0 to 1. */
export type ProgressListener = (ratio: number) => Promise<void>;

const CHUNK_SIZE = 500;

export async function mapWithProgress<Value, Result>(
  values: readonly Value[],
  mapValue: (value: Value, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(values, CHUNK_SIZE)) {
    for (const value of chunk) results.push(mapValue(value, results.length));
    await onProgress?.(results.length / values.length);
  }
  return results;
}

/** Returns the listener for a stage that covers `startRatio` to `endRatio` of the whole work. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startRatio: number,
  endRatio: number,
): ProgressListener | undefined {
  return onProgress && ((ratio) => onProgress(startRatio + ratio * (endRatio - startRatio)));
}
