import type { CollectionName, StoredRecord } from './collections';
import type { FieldEdit, SyncedRecord } from './schemas/fields';
import { hasSameValue } from './versioning/overlayRecord';
import { getSchemaVersion } from './versioning/schemaVersion';

type EditedRecord = SyncedRecord & { fieldEdits?: FieldEdit[]; [field: string]: unknown };

/** The collections that merge by field. The fields of one group depend on each other, so they come from one phone. */
const FIELD_GROUPS: Partial<Record<CollectionName, string[][]>> = {
  users: [],
  ledgers: [
    ['currency', 'previousCurrencies'],
    ['monthStartDay', 'paySchedules'],
  ],
  wallets: [
    ['type', 'currency', 'openingBalanceMinor', 'openingBalanceAt', 'creditLimits', 'units', 'unitHistory', 'karat'],
  ],
};

/** Limits each `editedAt` to `updatedAt`, which sync lowers when the phone's clock is ahead. */
function listFieldEdits({ fieldEdits = [], updatedAt }: EditedRecord): FieldEdit[] {
  return fieldEdits.map(({ field, editedAt }) => ({ field, editedAt: Math.min(editedAt, updatedAt) }));
}

function addFieldEdits(record: EditedRecord, edits: FieldEdit[]): FieldEdit[] {
  return [...new Map([...listFieldEdits(record), ...edits].map((edit) => [edit.field, edit])).values()];
}

/**
 * Returns the `fieldEdits` of `record`, which replaces `previous`, or undefined when `collection` has none.
 * They always include `updatedAt`, so a save that changes no other field is merged too.
 */
export function buildFieldEdits(
  collection: CollectionName,
  record: EditedRecord,
  previous: EditedRecord,
): FieldEdit[] | undefined {
  const groups = FIELD_GROUPS[collection];
  if (!groups) return undefined;
  const edits = Object.keys({ ...previous, ...record })
    .filter((field) => field !== 'fieldEdits' && !hasSameValue(record[field], previous[field]))
    .flatMap((field) => groups.find((group) => group.includes(field)) ?? field)
    .map((field) => ({ field, editedAt: record.updatedAt }));
  return addFieldEdits(previous, edits);
}

export function hasFieldEdits({ record }: StoredRecord): boolean {
  return (record as EditedRecord).fieldEdits !== undefined;
}

/**
 * Returns `serverCopy` with the fields that `queued` edited later, dated to supersede both.
 * Returns `queued` itself when it has no such field or either is deleted: the last write then wins whole.
 */
export function mergeFieldEdits(queued: StoredRecord, serverCopy: EditedRecord): StoredRecord {
  const record: EditedRecord = queued.record;
  const serverTimes = new Map(listFieldEdits(serverCopy).map(({ field, editedAt }) => [field, editedAt]));
  const laterEdits = listFieldEdits(record).filter(({ field, editedAt }) => editedAt > (serverTimes.get(field) ?? 0));
  if (laterEdits.length === 0 || record.deleted || serverCopy.deleted) return queued;
  const merged: SyncedRecord = {
    ...serverCopy,
    ...Object.fromEntries(laterEdits.map(({ field }) => [field, record[field]])),
    deviceId: record.deviceId,
    updatedAt: Math.max(record.updatedAt, serverCopy.updatedAt + 1),
    schemaVersion: Math.max(getSchemaVersion(record), getSchemaVersion(serverCopy)),
  };
  return { ...queued, record: { ...merged, fieldEdits: addFieldEdits(serverCopy, laterEdits) } } as StoredRecord;
}
