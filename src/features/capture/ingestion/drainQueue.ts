import type { Instant } from '@safi/core/calendar';
import { ALERTS_PER_COMMIT } from '@safi/core/capture';
import { splitIntoChunks } from '@safi/core/primitives';

import { reportError } from '@/diagnostics';
import type { CaptureQueue, NativeMessage } from '@/services/bankCapture';
import { decodeEntry, listAlerts } from './decodeEntry';
import { ingestAlerts, type IngestContext } from './ingestAlerts';

interface QueueEntry {
  id: string;
  message: NativeMessage;
}

interface DrainResult {
  /** The readable entries that could not be saved, and stay queued. */
  failedCount: number;
  /** When an automation last ran without a text. */
  emptyRunAt?: Instant;
}

/** Omits the unreadable entries, which therefore stay in the queue. */
export async function readEntries(queue: CaptureQueue, queueId: string, entryIds: string[]): Promise<QueueEntry[]> {
  const contents = await queue.readEntries(queueId, entryIds);
  return entryIds.flatMap((id, index) => {
    const message = decodeEntry(contents[index] ?? '');
    return message ? [{ id, message }] : [];
  });
}

/** Deletes `entries` only after their commit. Resolves to false when the commit fails. */
async function ingestEntries(context: IngestContext, queue: CaptureQueue, entries: QueueEntry[]): Promise<boolean> {
  const alerts = entries.flatMap(({ message }) => listAlerts(message));
  const entryIds = entries.map(({ id }) => id);
  try {
    await ingestAlerts(context, alerts, 'queue');
  } catch (error) {
    reportError('ingestQueueEntries', error);
    return false;
  }
  await queue.deleteEntries(context.store.userId, entryIds);
  return true;
}

/** Ingests the queue of the store's account. */
export async function drainQueue(context: IngestContext, queue: CaptureQueue): Promise<DrainResult> {
  const accountId = context.store.userId;
  let failedCount = 0;
  let emptyRunAt: Instant | undefined;
  for (const entryIds of splitIntoChunks(await queue.listEntryIds(accountId), ALERTS_PER_COMMIT)) {
    const entries = await readEntries(queue, accountId, entryIds);
    for (const { message } of entries) if (message.channel === 'emptyRun') emptyRunAt = message.receivedAt;
    if (await ingestEntries(context, queue, entries)) continue;
    // One entry that always fails must not block the rest of its batch.
    for (const entry of entries) {
      if (!(await ingestEntries(context, queue, [entry]))) failedCount += 1;
    }
  }
  return { failedCount, emptyRunAt };
}
