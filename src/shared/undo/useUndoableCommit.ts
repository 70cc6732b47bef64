import { planUndoChanges, type AccountData, type RecordChange } from '@safi/core/records';

import { showToast } from '@/components';
import { useRecordStore } from '@/storage';

interface Commit {
  previousData: AccountData;
  changes: RecordChange[];
}

type UndoPlanner = (data: AccountData, commit: Commit) => RecordChange[];

type UndoableCommit = (
  planChanges: (data: AccountData) => RecordChange[],
  message: string | ((changes: RecordChange[]) => string),
  /** Default: restores every changed record. */
  planUndo?: UndoPlanner,
) => Promise<void>;

const planRestoreRecords: UndoPlanner = (_data, { previousData, changes }) => planUndoChanges(previousData, changes);

/** Returns a function that commits to the ledger that `target` names, then shows `message` with Undo. */
export function useUndoableCommit(target: 'active' | 'personal' = 'active'): UndoableCommit {
  const store = useRecordStore();
  const commitChanges = target === 'personal' ? store.commitPersonalChanges : store.commitChanges;

  /** Plans on the ledger of `commit`, because the user can switch ledgers while the toast is shown. */
  function undoCommit(commit: Commit, planUndo: UndoPlanner): Promise<void> {
    return commitChanges(() => {
      const data = store.getLedgerData(commit.previousData.ledger.id);
      return data ? planUndo(data, commit) : [];
    });
  }

  return async (planChanges, message, planUndo = planRestoreRecords) => {
    let changes: RecordChange[] = [];
    let onUndo: (() => Promise<void>) | undefined;
    await commitChanges((previousData) => {
      changes = planChanges(previousData);
      if (changes.length > 0) onUndo = () => undoCommit({ previousData, changes }, planUndo);
      return changes;
    });
    showToast({ message: typeof message === 'string' ? message : message(changes), onUndo });
  };
}
