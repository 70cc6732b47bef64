import { planUndoChanges, type AccountData, type RecordChange } from '@safi/core/records';

import { showToast } from '@/components';
import { useRecordStore, type CommitResult } from '@/storage';

type UndoPlanner = (data: AccountData, commit: CommitResult) => RecordChange[];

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
  function undoCommit(commit: CommitResult, planUndo: UndoPlanner): Promise<unknown> {
    return commitChanges(() => {
      const data = store.getLedgerData(commit.previousData.ledger.id);
      return data ? planUndo(data, commit) : [];
    });
  }

  return async (planChanges, message, planUndo = planRestoreRecords) => {
    const commit = await commitChanges(planChanges);
    const { changes } = commit;
    const onUndo = changes.length > 0 ? () => undoCommit(commit, planUndo) : undefined;
    showToast({ message: typeof message === 'string' ? message : message(changes), onUndo });
  };
}
