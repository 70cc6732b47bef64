import type { SyncedRecord } from '../schemas/fields';

/** Raised once in each release that adds a field to a record. */
export const SCHEMA_VERSION = 2;
/** The only version that strips the fields that it does not know. */
export const FIRST_SCHEMA_VERSION = 1;

export function getSchemaVersion(record: Pick<SyncedRecord, 'schemaVersion'>): number {
  return record.schemaVersion ?? FIRST_SCHEMA_VERSION;
}
