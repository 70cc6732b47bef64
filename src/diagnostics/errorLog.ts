import { summarizeError } from '@safi/core/primitives';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

export const MAX_ENTRY_COUNT = 200;

export const errorEntrySchema = z.object({
  operation: z.string(),
  /** The error, then each of its causes. */
  chain: z.array(z.object({ type: z.string(), code: z.string().optional(), frames: z.array(z.string()) })),
  occurrenceCount: z.number(),
  lastOccurredAt: z.number(),
});

export type ErrorEntry = z.infer<typeof errorEntrySchema>;

/** `entries` is ordered newest first. */
export const errorLog = createStore<{ entries: ErrorEntry[] }>(() => ({ entries: [] }));

/** Repetitions of one error have the same key. */
export function getEntryKey({ operation, chain }: ErrorEntry): string {
  return JSON.stringify([operation, chain]);
}

/** Combines the `entries` that have one key, so a retry loop does not evict other errors, and keeps the newest. */
export function mergeEntries(entries: readonly ErrorEntry[]): ErrorEntry[] {
  const entryByKey = new Map<string, ErrorEntry>();
  for (const entry of entries) {
    const key = getEntryKey(entry);
    const newer = entryByKey.get(key);
    entryByKey.set(key, newer ? { ...newer, occurrenceCount: newer.occurrenceCount + entry.occurrenceCount } : entry);
  }
  return [...entryByKey.values()].slice(0, MAX_ENTRY_COUNT);
}

/**
 * Records the type, code and stack frames of `error` and of its causes, never a message.
 * `operation` must be a constant that names what failed.
 */
export function reportError(operation: string, error: unknown): void {
  const latest = { operation, chain: summarizeError(error), occurrenceCount: 1, lastOccurredAt: Date.now() };
  errorLog.setState(({ entries }) => ({ entries: mergeEntries([latest, ...entries]) }));
}

/** Returns a handler for `Promise.catch` that reports the error and returns `fallback`. */
export function createErrorReporter(operation: string): (error: unknown) => undefined;
export function createErrorReporter<const Value>(operation: string, fallback: Value): (error: unknown) => Value;
export function createErrorReporter(operation: string, fallback?: unknown): (error: unknown) => unknown {
  return (error) => {
    reportError(operation, error);
    return fallback;
  };
}

/** Waits for all of `promises` and reports each rejection. Resolves to true when none rejected. */
export async function reportRejections(operation: string, promises: readonly Promise<unknown>[]): Promise<boolean> {
  const rejections = (await Promise.allSettled(promises)).filter((result) => result.status === 'rejected');
  for (const { reason } of rejections) reportError(operation, reason);
  return rejections.length === 0;
}
