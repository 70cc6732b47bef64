import { groupBy, splitIntoChunks } from '@safi/core/primitives';
import { COLLECTIONS, type RecordAddress, type StoredRecord } from '@safi/core/records';

import { hasRemoteErrorCode } from '@/services/remoteStore';
import { assertSignedIn } from './assertSignedIn';
import { resolveDenial } from './resolveDenial';
import type { SyncContext } from './syncContext';

const MAX_BATCH_SIZE = 400;

function isRootRecord({ collection }: StoredRecord): boolean {
  return COLLECTIONS[collection].scope === 'root';
}

/** The rules look up a record's ledger, so ledgers are written first and no batch spans two of them. */
function planBatches(records: readonly StoredRecord[]): StoredRecord[][] {
  const childRecords = records.filter((storedRecord) => !isRootRecord(storedRecord));
  const recordsByLedgerId = groupBy(childRecords, ({ record }: RecordAddress) => record.ledgerId);
  const groups = [records.filter(isRootRecord), ...recordsByLedgerId.values()];
  return groups.flatMap((group) => splitIntoChunks(group, MAX_BATCH_SIZE));
}

/** Resolves to false when the server denies the write. */
async function tryWriteRecords({ store, remoteStore }: SyncContext, records: StoredRecord[]): Promise<boolean> {
  try {
    await remoteStore.writeRecords(records, store.userId);
    return true;
  } catch (error) {
    if (hasRemoteErrorCode(error, 'denied')) return false;
    throw error;
  }
}

async function pushBatch(context: SyncContext, records: StoredRecord[]): Promise<void> {
  const { applyRemoteRecords } = context.store.replica;
  if (await tryWriteRecords(context, records)) return applyRemoteRecords(records);

  await assertSignedIn(context);
  // One denied record fails its whole batch.
  for (const storedRecord of records) {
    const isWritten = records.length > 1 && (await tryWriteRecords(context, [storedRecord]));
    if (isWritten) await applyRemoteRecords([storedRecord]);
    else await resolveDenial(context, storedRecord);
  }
}

/** Sends every queued record that is not marked refused. Rejects when the server cannot be reached. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const refusedRecords = new Set(context.status.getState().refusedRecords);
  const records = context.store.replica.listUnsyncedRecords().filter((queued) => !refusedRecords.has(queued));
  for (const batch of planBatches(records)) await pushBatch(context, batch);
}

/** Drops the refusal of each record that has since been edited, superseded or erased. */
export function pruneRefusedRecords({ store, status }: SyncContext): void {
  const { refusedRecords } = status.getState();
  if (refusedRecords.length === 0) return;
  const queuedRecords = new Set(store.replica.listUnsyncedRecords());
  const remainingRecords = refusedRecords.filter((refused) => queuedRecords.has(refused));
  if (remainingRecords.length < refusedRecords.length) status.setState({ refusedRecords: remainingRecords });
}
