import { planDeletePlan } from '@safi/core/plans';
import { keepItems, planQuickAdd, previewQuickAdd, type QuickAddDraft, type QuickAddRow } from '@safi/core/quickAdd';
import type { RecordChange } from '@safi/core/records';
import { planDeleteTransactions, planRestoreTransactions } from '@safi/core/transactions';
import { useState } from 'react';

import { showToast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services/services';
import { useRecordStore } from '../../../storage';
import { resetQuickAdd, updateDraft } from '../quickAddStore';

function listChangedIds(changes: readonly RecordChange[], collection: RecordChange['collection']): string[] {
  return changes.filter((change) => change.collection === collection).map(({ record }) => record.id);
}

/** Returns the function that posts the complete rows. The sheet stays open with any row that has an error. */
export function useSaveDraft(): (draft: QuickAddDraft) => Promise<void> {
  const { t } = useTranslation();
  const { clock, idGenerator } = useServices();
  const { commitChanges } = useRecordStore();
  const [batchId, setBatchId] = useState(() => idGenerator.createId());

  return async (draft) => {
    let rows: QuickAddRow[] = [];
    let changes: RecordChange[] = [];
    await commitChanges((data) => {
      const now = clock.getNow();
      rows = previewQuickAdd(data, draft, now);
      changes = planQuickAdd(data, rows, batchId, now);
      return changes;
    });

    const unsavedItems = rows.filter(({ error }) => error).map(({ item }) => item);
    if (unsavedItems.length === 0) {
      resetQuickAdd();
    } else {
      updateDraft(() => keepItems(draft, unsavedItems));
      setBatchId(idGenerator.createId());
    }

    const additions = changes.filter(({ record }) => !record.deleted);
    const transactionIds = listChangedIds(additions, 'transactions');
    // An entry that pays a bill replaces the transaction that was posted for it.
    const replacedIds = changes.filter(({ record }) => record.deleted).map(({ record }) => record.id);
    showToast({
      message: t('quickAdd.added', { count: transactionIds.length }),
      onUndo: () =>
        commitChanges((data) => [
          ...planDeleteTransactions(data, transactionIds),
          ...planRestoreTransactions(data, replacedIds),
          ...listChangedIds(changes, 'debts').flatMap((debtId) => planDeletePlan(data, 'debts', debtId)),
        ]),
    });
  };
}
