import { ALERTS_PER_COMMIT, type Alert } from '@safi/core/capture';
import { splitIntoChunks } from '@safi/core/primitives';

import { reportError } from '@/diagnostics';
import type { CaptureQueue } from '@/services/bankCapture';
import { decodeEntry } from './decodeEntry';
import { ingestAlerts, type IngestContext } from './ingestAlerts';

interface QueueEntry {
  id: string;
  alerts: Alert[];
}

/** Omits the unreadable entries, which therefore stay in the queue. */
async function readEntries(queue: CaptureQueue, accountId: string, entryIds: string[]): Promise<QueueEntry[]> {
  const contents = await queue.readEntries(accountId, entryIds);
  return entryIds.flatMap((id, index) => {
    const alerts = decodeEntry(contents[index] ?? '');
    return alerts ? [{ id, alerts }] : [];
  });
}

/** Deletes `entries` only after their commit. Resolves to false when the commit fails. */
async function ingestEntries(context: IngestContext, queue: CaptureQueue, entries: QueueEntry[]): Promise<boolean> {
  const alerts = entries.flatMap((entry) => entry.alerts);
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

/** Ingests the queue of the store's account. `failedCount` readable entries could not be saved and stay queued. */
export async function drainQueue(context: IngestContext, queue: CaptureQueue): Promise<{ failedCount: number }> {
  const accountId = context.store.userId;
  let failedCount = 0;
  for (const entryIds of splitIntoChunks(await queue.listEntryIds(accountId), ALERTS_PER_COMMIT)) {
    const entries = await readEntries(queue, accountId, entryIds);
    if (await ingestEntries(context, queue, entries)) continue;
    // One entry that always fails must not block the rest of its batch.
    for (const entry of entries) {
      if (!(await ingestEntries(context, queue, [entry]))) failedCount += 1;
    }
  }
  return { failedCount };
}
