import { DAY_MS, MINUTE_MS, type Instant } from '@safi/core/calendar';

import { COLLECTIONS, type CollectionName, type RecordOf, type StoredRecord } from './collections';
import { buildFieldEdits } from './fieldEdits';
import { getLocalOnlyFields } from './localOnlyRecord';
import type { SyncedRecord } from './schemas/fields';
import { overlayRecord } from './versioning/overlayRecord';
import { SCHEMA_VERSION } from './versioning/schemaVersion';
import { getOriginDeviceId } from './walletOrigin';

/** The `updatedAt` of a record generated without a user action, which therefore loses to every edit. */
export const GENERATED_UPDATED_AT = 0;
/** How far `updatedAt` may be ahead of the server's time. rules/sync.rules repeats the value. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** A record before the store adds its sync fields. Set `deleted` to true to delete it. */
export type Draft<Value extends SyncedRecord> = Omit<Value, 'createdBy' | 'updatedAt' | 'deviceId' | 'deleted'> &
  Partial<Pick<SyncedRecord, 'deleted'>>;

/** Creates or replaces one whole record. */
export type RecordChange = {
  [Name in CollectionName]: {
    collection: Name;
    record: Draft<RecordOf<Name>>;
    /** No user action caused it: it gets the lowest possible `updatedAt` and never restores a deleted record. */
    isGenerated?: boolean;
    /** The time of an earlier edit that this change repeats, as from a backup. Default: the time of the commit. */
    updatedAt?: Instant;
  };
}[CollectionName];

export interface ChangeAuthor {
  userId: string;
  deviceId: string;
  now: Instant;
}

/**
 * Returns the validated record that `change` produces, or undefined when it must be skipped.
 * The fields that a newer app gave `existingRecord` are kept. Throws a `ZodError` for a record that the server would refuse.
 */
export function applyChange(
  change: RecordChange,
  existingRecord: SyncedRecord | undefined,
  author: ChangeAuthor,
): StoredRecord | undefined {
  if (change.isGenerated && existingRecord?.deleted) return undefined;

  const minimumUpdatedAt = existingRecord ? existingRecord.updatedAt + 1 : GENERATED_UPDATED_AT;
  const record = COLLECTIONS[change.collection].schema.parse({
    ...change.record,
    ...(change.collection === 'captures' && getLocalOnlyFields(change.record, existingRecord)),
    ...(change.collection === 'wallets' && existingRecord && { originDeviceId: getOriginDeviceId(existingRecord) }),
    createdBy: existingRecord?.createdBy ?? author.userId,
    updatedAt: change.isGenerated ? minimumUpdatedAt : Math.max(change.updatedAt ?? author.now, minimumUpdatedAt),
    deviceId: author.deviceId,
    deleted: change.record.deleted ?? false,
    schemaVersion: SCHEMA_VERSION,
  });
  const storedRecord = { collection: change.collection, record } as StoredRecord;
  if (!existingRecord) return storedRecord;
  const edited = overlayRecord(storedRecord, existingRecord, SCHEMA_VERSION);
  const fieldEdits = buildFieldEdits(edited.collection, edited.record, existingRecord);
  return fieldEdits ? ({ ...edited, record: { ...edited.record, fieldEdits } } as StoredRecord) : edited;
}

/** True while no user action has changed the record. Each generated change raises `updatedAt` by only 1. */
export function isGeneratedRecord({ updatedAt }: SyncedRecord): boolean {
  return updatedAt < GENERATED_UPDATED_AT + DAY_MS;
}

/** Last write wins; `deviceId` breaks a tie. */
export function isNewerRecord(record: SyncedRecord, otherRecord: SyncedRecord): boolean {
  if (record.updatedAt !== otherRecord.updatedAt) return record.updatedAt > otherRecord.updatedAt;
  return record.deviceId > otherRecord.deviceId;
}

/** True when the rules refuse the `updatedAt` of `record`. A `serverCopy` that is already in the future stays editable. */
export function isFutureRecord(
  record: SyncedRecord,
  serverCopy: SyncedRecord | undefined,
  serverNow: Instant,
): boolean {
  return record.updatedAt > Math.max(serverNow, serverCopy?.updatedAt ?? 0) + MAX_CLOCK_SKEW_MS;
}
