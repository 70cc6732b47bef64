import { getRecordPath, type RecordChange, type StoredRecord } from '@safi/core/records';

/** What a restore does to one record, over all of its changes. */
export interface RestoreEffect {
  previous: StoredRecord | undefined;
  firstChange: RecordChange;
  lastChange: RecordChange;
}

export function listRestoreEffects(
  changes: readonly RecordChange[],
  recordsByPath: ReadonlyMap<string, StoredRecord>,
  userId: string,
): RestoreEffect[] {
  const effects = new Map<string, RestoreEffect>();
  for (const lastChange of changes) {
    const path = getRecordPath(lastChange, userId);
    const firstChange = effects.get(path)?.firstChange ?? lastChange;
    effects.set(path, { previous: recordsByPath.get(path), firstChange, lastChange });
  }
  return [...effects.values()];
}

/** Unlike `planUndoChanges`, it covers every ledger and keeps what a deleted record said about its successor. */
export function planUndoRestore(effects: readonly RestoreEffect[]): RecordChange[] {
  return effects.flatMap(({ previous, firstChange: { collection, record } }): RecordChange | [] => {
    if (previous) return previous;
    return record.deleted ? [] : ({ collection, record: { ...record, deleted: true } } as RecordChange);
  });
}
