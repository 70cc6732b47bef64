import type { ProgressListener } from '@safi/core/primitives';

const MAX_BLOCKING_MS = 50;

/** Resolves after React has rendered and pending touches have been handled. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a listener that releases the JavaScript thread every `MAX_BLOCKING_MS`, and rejects once `signal` aborts. */
export function createProgressListener(signal?: AbortSignal, showProgress?: (ratio: number) => void): ProgressListener {
  let resumeTime = performance.now();
  return async (ratio) => {
    if (!signal?.aborted && performance.now() - resumeTime >= MAX_BLOCKING_MS) {
      showProgress?.(ratio);
      await yieldToEventLoop();
      resumeTime = performance.now();
    }
    if (signal?.aborted) throw new Error('the signal aborted the task');
  };
}
