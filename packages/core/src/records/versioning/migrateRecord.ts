import { COLLECTIONS, type CollectionName, type RecordOf } from '../collections';
import type { SyncedRecord } from '../schemas/fields';
import { MIGRATIONS, type Migration } from './migrations';
import { getSchemaVersion } from './schemaVersion';

/** A quick check of the shape, which does not replace the schema. */
export function isSyncedRecord(value: unknown): value is SyncedRecord {
  return typeof (value as Partial<SyncedRecord> | null | undefined)?.id === 'string';
}

/** Returns `record` in the current shape. It keeps `updatedAt`, so a migration never wins against an edit. */
export function migrateRecord<Value extends SyncedRecord>(collection: CollectionName, record: Value): Value {
  const migrations = MIGRATIONS[collection] as readonly Migration<Value>[] | undefined;
  if (!migrations) return record;
  return migrations
    .filter(({ version }) => version > getSchemaVersion(record))
    .reduce((migrated, { migrate }) => ({ ...migrate(migrated), updatedAt: record.updatedAt }), record);
}

/** Migrates and validates a server document, and keeps its unknown fields. Returns undefined for an invalid one. */
export function parseRecord<Name extends CollectionName>(collection: Name, data: unknown): RecordOf<Name> | undefined {
  if (!isSyncedRecord(data)) return undefined;
  const record = migrateRecord(collection, data);
  return COLLECTIONS[collection].schema.safeParse(record).success ? (record as RecordOf<Name>) : undefined;
}
