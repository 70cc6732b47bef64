import { COLLECTIONS, type CollectionName } from './collections';
import { deriveId } from './deriveId';
import type { SyncedRecord } from './schemas/fields';

export interface RecordAddress {
  collection: CollectionName;
  record: { id: string; ledgerId?: string };
}

/** Also finds a deleted record. */
export type RecordFinder = (address: RecordAddress) => SyncedRecord | undefined;

export function getPersonalLedgerId(userId: string): string {
  return `personal_${userId}`;
}

/** Returns the Firestore path of a collection. `ledgerId` is required for the `ledger` scope. */
export function getCollectionPath(collection: CollectionName, userId: string, ledgerId?: string): string {
  const { scope } = COLLECTIONS[collection];
  if (scope === 'user') return `users/${userId}/${collection}`;
  if (scope !== 'ledger') return collection;
  if (ledgerId === undefined) throw new TypeError(`collection "${collection}" requires a ledgerId`);
  return `ledgers/${ledgerId}/${collection}`;
}

/** Returns the Firestore path of a record, which is also its unique key. */
export function getRecordPath({ collection, record }: RecordAddress, userId: string): string {
  return `${getCollectionPath(collection, userId, record.ledgerId)}/${record.id}`;
}

/** Returns the path of the empty document that tells other phones of a deletion. Its id is a hash of `userId`. */
export function getAccountTombstonePath(userId: string): string {
  return `deletedAccounts/${deriveId('deletedAccount', userId)}`;
}
