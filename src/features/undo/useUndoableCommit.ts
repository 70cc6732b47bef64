import { planUndoChanges, type AccountData, type RecordChange } from '@safi/core/records';

import { showToast } from '../../components';
import { useRecordStore } from '../../storage';

type UndoableCommit = (
  planChanges: (data: AccountData) => RecordChange[],
  message: string | ((changes: RecordChange[]) => string),
) => Promise<void>;

/** Returns a function that commits to the ledger that `target` names, then shows `message` with Undo. */
export function useUndoableCommit(target: 'active' | 'personal' = 'active'): UndoableCommit {
  const store = useRecordStore();
  const commitChanges = target === 'personal' ? store.commitPersonalChanges : store.commitChanges;
  return async (planChanges, message) => {
    let changes: RecordChange[] = [];
    let undoChanges: RecordChange[] = [];
    await commitChanges((data) => {
      changes = planChanges(data);
      undoChanges = planUndoChanges(data, changes);
      return changes;
    });
    showToast({
      message: typeof message === 'string' ? message : message(changes),
      onUndo: changes.length > 0 ? () => commitChanges(undoChanges) : undefined,
    });
  };
}
