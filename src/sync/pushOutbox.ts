import { groupBy, splitIntoChunks } from '@safi/core/primitives';
import { COLLECTIONS, hasFieldEdits, isNewerRecord, type RecordAddress, type StoredRecord } from '@safi/core/records';

import { hasRemoteErrorCode } from '@/services/remoteStore';
import type { Revision } from '@/storage/localDatabase';
import { assertSignedIn } from './assertSignedIn';
import { reviseForFreePlan, reviseWrite, type ServerTime } from './reviseWrite';
import { readQueuedWrites, type QueuedWrite } from './serverCopy';
import type { SyncContext } from './syncContext';

const MAX_BATCH_SIZE = 400;

function isRootRecord({ collection }: StoredRecord): boolean {
  return COLLECTIONS[collection].scope === 'root';
}

/** The rules look up a record's ledger, so ledgers are written first and no batch spans two of them. */
function splitIntoBatches(records: readonly StoredRecord[]): StoredRecord[][] {
  const childRecords = records.filter((storedRecord) => !isRootRecord(storedRecord));
  const recordsByLedgerId = groupBy(childRecords, ({ record }: RecordAddress) => record.ledgerId);
  const groups = [records.filter(isRootRecord), ...recordsByLedgerId.values()];
  return groups.flatMap((group) => splitIntoChunks(group, MAX_BATCH_SIZE));
}

/** Resolves to false when the server denies the write. */
async function tryPushRecords({ store, remoteStore }: SyncContext, records: StoredRecord[]): Promise<boolean> {
  try {
    await remoteStore.writeRecords(records, store.userId);
  } catch (error) {
    if (hasRemoteErrorCode(error, 'denied')) return false;
    throw error;
  }
  await store.replica.applyRemoteRecords(records);
  return true;
}

async function readServerTime({ store, remoteStore, clock }: SyncContext): Promise<ServerTime> {
  // Read first, so that latency dates an edit later rather than earlier.
  const deviceNow = clock.getNow();
  const serverNow = await remoteStore.readServerTime(store.userId);
  return { serverNow, clockOffsetMs: deviceNow - serverNow };
}

/** Adopts each server copy that won, and corrects the other queued records. Returns the writes that remain. */
async function reconcileWrites(context: SyncContext, records: StoredRecord[]): Promise<QueuedWrite[]> {
  await assertSignedIn(context);
  const serverTime = await readServerTime(context);
  const remainingWrites: QueuedWrite[] = [];
  const revisions: Revision[] = [];
  const winningCopies: StoredRecord[] = [];
  for (const write of await readQueuedWrites(context, records)) {
    const { queued, serverCopy } = write;
    const revised = reviseWrite(write, serverTime);
    if (revised !== queued) revisions.push({ queued, revised });
    if (serverCopy && !isNewerRecord(revised.record, serverCopy.stored.record)) winningCopies.push(serverCopy.stored);
    else remainingWrites.push({ queued: revised, serverCopy });
  }
  await context.store.replica.reviseRecords(revisions);
  await context.store.replica.applyRemoteRecords(winningCopies);
  return remainingWrites;
}

/** Only the server knows whether Pro has lapsed, so the queued record stays whole until the limited one is accepted. */
async function tryPushForFreePlan(context: SyncContext, write: QueuedWrite): Promise<boolean> {
  const limited = reviseForFreePlan(write);
  return limited !== write.queued && tryPushRecords(context, [limited]);
}

/** The rules accept a later write whole, so a record that merges by field takes the server's edits before it is sent. */
async function mergeServerEdits(context: SyncContext, records: StoredRecord[]): Promise<StoredRecord[]> {
  const editedRecords = records.filter(hasFieldEdits);
  if (editedRecords.length === 0) return records;
  const writes = await reconcileWrites(context, editedRecords);
  return [...writes.map(({ queued }) => queued), ...records.filter((queued) => !hasFieldEdits(queued))];
}

async function pushBatch(context: SyncContext, batch: StoredRecord[]): Promise<void> {
  const records = await mergeServerEdits(context, batch);
  if (records.length === 0 || (await tryPushRecords(context, records))) return;

  const writes = await reconcileWrites(context, records);
  const remainingRecords = writes.map(({ queued }) => queued);
  if (remainingRecords.length > 1 && (await tryPushRecords(context, remainingRecords))) return;

  // One denied record fails its whole batch.
  for (const write of writes) {
    if ((await tryPushRecords(context, [write.queued])) || (await tryPushForFreePlan(context, write))) continue;
    context.status.setState(({ refusedRecords }) => ({ refusedRecords: [...refusedRecords, write.queued] }));
  }
  pruneRefusedRecords(context);
}

/** Sends every queued record that is not marked refused. Rejects when the server cannot be reached. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const refusedRecords = new Set(context.status.getState().refusedRecords);
  const records = context.store.replica.listUnsyncedRecords().filter((queued) => !refusedRecords.has(queued));
  for (const batch of splitIntoBatches(records)) await pushBatch(context, batch);
}

/** Drops the refusal of each record that has since been edited, superseded or erased. */
export function pruneRefusedRecords({ store, status }: SyncContext): void {
  const { refusedRecords } = status.getState();
  if (refusedRecords.length === 0) return;
  const queuedRecords = new Set(store.replica.listUnsyncedRecords());
  const remainingRecords = refusedRecords.filter((refused) => queuedRecords.has(refused));
  if (remainingRecords.length < refusedRecords.length) status.setState({ refusedRecords: remainingRecords });
}
