import { isNewerRecord, type Ledger, type RecordAddress, type StoredRecord } from '@safi/core/records';

import { hasRemoteErrorCode } from '@/services/remoteStore';
import { parseDocument } from './applyDocuments';
import type { SyncContext } from './syncContext';

type Membership = Pick<Ledger, 'ownerId' | 'memberIds' | 'memberNames' | 'isShared'>;

function getMembership({ ownerId, memberIds, memberNames, isShared }: Ledger): Membership {
  return { ownerId, memberIds, memberNames, isShared };
}

function hasSameMembership(ledger: Ledger, otherLedger: Ledger): boolean {
  return JSON.stringify(getMembership(ledger)) === JSON.stringify(getMembership(otherLedger));
}

/** Only the server changes the membership, so an edit made before such a change is queued again on top of it. */
function rebaseLedger({ store }: SyncContext, serverLedger: Ledger): Promise<void> {
  return store.commitChanges(({ ledgers }) =>
    ledgers
      .filter(({ id }) => id === serverLedger.id)
      .map((ledger) => ({ collection: 'ledgers', record: { ...ledger, ...getMembership(serverLedger) } })),
  );
}

export async function readServerCopy(context: SyncContext, address: RecordAddress): Promise<StoredRecord | undefined> {
  const remoteDocument = await context.remoteStore.readDocument(address, context.store.userId);
  const source = { collection: address.collection, ledgerId: address.record.ledgerId };
  return remoteDocument && parseDocument(source, remoteDocument);
}

export async function readServerCopyIfAllowed(
  context: SyncContext,
  address: RecordAddress,
): Promise<StoredRecord | undefined> {
  try {
    return await readServerCopy(context, address);
  } catch (error) {
    // The rules also deny reading some documents that do not exist.
    if (hasRemoteErrorCode(error, 'denied')) return undefined;
    throw error;
  }
}

/** Handles the denied write of `queued`: adopts the server copy when that one won, or marks the record refused. */
export async function resolveDenial(context: SyncContext, queued: StoredRecord): Promise<void> {
  const serverCopy = await readServerCopyIfAllowed(context, queued);
  if (serverCopy && !isNewerRecord(queued.record, serverCopy.record)) {
    await context.store.replica.applyRemoteRecords([serverCopy]);
  } else if (serverCopy?.collection === 'ledgers' && !hasSameMembership(serverCopy.record, queued.record as Ledger)) {
    await rebaseLedger(context, serverCopy.record);
  } else {
    context.status.setState(({ refusedRecords }) => ({ refusedRecords: [...refusedRecords, queued] }));
  }
}
