import { DAY_MS, type Instant } from '@safi/core/calendar';

import { COLLECTIONS, type CollectionName, type RecordOf, type StoredRecord } from './collections';
import { getLocalOnlyFields } from './localOnlyRecord';
import type { SyncedRecord } from './schemas/fields';

/** The `updatedAt` of a record generated without a user action, which therefore loses to every edit. */
export const GENERATED_UPDATED_AT = 0;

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
 * Throws a `ZodError` for a record that the server would refuse.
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
    createdBy: existingRecord?.createdBy ?? author.userId,
    updatedAt: change.isGenerated ? minimumUpdatedAt : Math.max(change.updatedAt ?? author.now, minimumUpdatedAt),
    deviceId: author.deviceId,
    deleted: change.record.deleted ?? false,
  });
  return { collection: change.collection, record } as StoredRecord;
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
