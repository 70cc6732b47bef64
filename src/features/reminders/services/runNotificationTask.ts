import { createErrorReporter } from '@/diagnostics';

/**
 * Starts `task` and returns the function that aborts its signal.
 * A failure is not shown: no user action waits for it, and the task runs again after the next change.
 */
export function runNotificationTask(task: (signal: AbortSignal) => Promise<void>): () => void {
  const controller = new AbortController();
  task(controller.signal).catch(createErrorReporter('runNotificationTask'));
  return () => controller.abort();
}
