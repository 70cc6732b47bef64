import { applyDeferredProFields, hasPro } from '@safi/core/account';
import type { RecordChange } from '@safi/core/records';

import type { RecordStore } from '@/storage/recordStore';
import type { SyncContext } from './syncContext';

function planRestoreProFields({ replica, getLedgerData, userId }: RecordStore): RecordChange[] {
  return replica
    .listLedgerIds()
    .flatMap((ledgerId) => getLedgerData(ledgerId)?.transactions ?? [])
    .flatMap(({ records }) => records.filter((record) => record.deferredProFields && record.createdBy === userId))
    .map((record) => ({ collection: 'transactions', record: applyDeferredProFields(record), isGenerated: true }));
}

/** Gives transactions the trips and receipts that were deferred while the account had no Pro. */
export async function restoreProFields({ store, remoteStore, clock }: SyncContext): Promise<void> {
  const data = store.state.getState().personalData;
  if (!data || !hasPro(data, clock.getNow()) || planRestoreProFields(store).length === 0) return;
  // A clock that is behind extends Pro on the phone only.
  if (hasPro(data, await remoteStore.readServerTime(store.userId))) {
    await store.commitChanges(() => planRestoreProFields(store));
  }
}
