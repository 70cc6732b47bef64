import type { Instant } from '@safi/core/calendar';
import { splitIntoChunks } from '@safi/core/primitives';
import type { RecordAddress, StoredRecord } from '@safi/core/records';

import { hasRemoteErrorCode, MICROSECONDS_PER_MILLISECOND } from '@/services/remoteStore';
import { parseDocument } from './applyDocuments';
import type { SyncContext } from './syncContext';

const MAX_PARALLEL_READ_COUNT = 50;

interface ServerCopy {
  stored: StoredRecord;
  /** The server's time of the write. */
  syncedAt: Instant;
}

export interface QueuedWrite {
  queued: StoredRecord;
  serverCopy: ServerCopy | undefined;
}

export async function readServerCopy(context: SyncContext, address: RecordAddress): Promise<ServerCopy | undefined> {
  const remoteDocument = await context.remoteStore.readDocument(address, context.store.userId);
  if (!remoteDocument) return undefined;
  const stored = parseDocument({ collection: address.collection, ledgerId: address.record.ledgerId }, remoteDocument);
  return stored && { stored, syncedAt: Math.floor(remoteDocument.syncedAt / MICROSECONDS_PER_MILLISECOND) };
}

async function readQueuedWrite(context: SyncContext, queued: StoredRecord): Promise<QueuedWrite> {
  try {
    return { queued, serverCopy: await readServerCopy(context, queued) };
  } catch (error) {
    // The rules also deny reading some documents that do not exist.
    if (hasRemoteErrorCode(error, 'denied')) return { queued, serverCopy: undefined };
    throw error;
  }
}

/** Pairs each of `queuedRecords` with the server's copy. */
export async function readQueuedWrites(
  context: SyncContext,
  queuedRecords: readonly StoredRecord[],
): Promise<QueuedWrite[]> {
  const writes: QueuedWrite[] = [];
  for (const chunk of splitIntoChunks(queuedRecords, MAX_PARALLEL_READ_COUNT)) {
    writes.push(...(await Promise.all(chunk.map((queued) => readQueuedWrite(context, queued)))));
  }
  return writes;
}
