import type { Instant } from '@safi/core/calendar';
import {
  applyChange,
  COLLECTIONS,
  getRecordPath,
  migrateRecord,
  SERVER_DEVICE_ID,
  syncedRecordSchema,
  type CollectionName,
  type RecordAddress,
  type RecordChange,
  type RecordOf,
} from '@safi/core/records';

import type { Database, DatabaseTransaction, DocumentReader } from './database';

const existingRecordSchema = syncedRecordSchema.loose().optional();

interface ServerAuthor {
  /** The user on whose behalf the server writes: the `createdBy` of a new record. */
  userId: string;
  now: Instant;
}

/** Returns undefined for a missing or deleted record. */
export async function getRecord<Name extends CollectionName>(
  reader: DocumentReader,
  collection: Name,
  key: RecordAddress['record'],
  userId: string,
): Promise<RecordOf<Name> | undefined> {
  const data = existingRecordSchema.parse(await reader.getDocument(getRecordPath({ collection, record: key }, userId)));
  if (!data || data.deleted) return undefined;
  return COLLECTIONS[collection].schema.parse(migrateRecord(collection, data)) as RecordOf<Name>;
}

/**
 * Writes `changes` as validated synced records that replace the stored copies on every device.
 * It reads before it writes: call it once in a transaction, after the other reads and before the other writes.
 */
export async function commitServerChanges(
  transaction: DatabaseTransaction,
  changes: readonly RecordChange[],
  author: ServerAuthor,
): Promise<void> {
  const writes = await Promise.all(
    changes.map(async (change) => {
      const path = getRecordPath(change, author.userId);
      const existingRecord = existingRecordSchema.parse(await transaction.getDocument(path));
      return { path, stored: applyChange(change, existingRecord, { ...author, deviceId: SERVER_DEVICE_ID }) };
    }),
  );
  for (const { path, stored } of writes) {
    if (stored) transaction.setDocument(path, stored.record);
  }
}

/** Returns false, and changes nothing, when a record with the same id exists or was deleted. */
export async function createRecordIfAbsent(
  database: Database,
  change: RecordChange,
  author: ServerAuthor,
): Promise<boolean> {
  const stored = applyChange(change, undefined, { ...author, deviceId: SERVER_DEVICE_ID });
  return stored !== undefined && database.createDocument(getRecordPath(change, author.userId), stored.record);
}
