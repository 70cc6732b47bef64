import { planDeletePlan } from '@safi/core/plans';
import { planQuickAdd, previewQuickAdd, retainItems, type QuickAddDraft } from '@safi/core/quickAdd';
import type { AccountData, RecordChange } from '@safi/core/records';
import { planDeleteTransactions, planRestoreTransactions } from '@safi/core/transactions';
import { useState } from 'react';

import { useFormatSavedMessage } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { resetQuickAdd, updateDraft } from '../quickAddStore';

function listAddedIds(changes: readonly RecordChange[], collection: RecordChange['collection']): string[] {
  return changes
    .filter((change) => change.collection === collection && !change.record.deleted)
    .map(({ record }) => record.id);
}

function planUndoSave(data: AccountData, changes: readonly RecordChange[]): RecordChange[] {
  // An entry that pays a bill replaces the transaction that was posted for it.
  const replacedIds = changes.filter(({ record }) => record.deleted).map(({ record }) => record.id);
  return [
    ...planDeleteTransactions(data, listAddedIds(changes, 'transactions')),
    ...planRestoreTransactions(data, replacedIds),
    ...listAddedIds(changes, 'debts').flatMap((debtId) => planDeletePlan(data, 'debts', debtId)),
  ];
}

/** Returns the function that posts the complete rows. The sheet stays open with any row that has an error. */
export function useSaveDraft(): (draft: QuickAddDraft) => Promise<void> {
  const { t } = useTranslation();
  const { clock, idGenerator } = useServices();
  const commitWithUndo = useUndoableCommit();
  const shownData = useAccountData();
  const formatSavedMessage = useFormatSavedMessage();
  const [batchId, setBatchId] = useState(() => idGenerator.createId());

  return async (draft) => {
    const now = clock.getNow();
    const rows = previewQuickAdd(shownData, draft, now);
    await commitWithUndo(
      (data) => planQuickAdd(data, rows, batchId, now),
      (changes) =>
        formatSavedMessage(t('quickAdd.added', { count: listAddedIds(changes, 'transactions').length }), changes),
      (data, { changes }) => planUndoSave(data, changes),
    );

    const unsavedItems = rows.filter(({ error }) => error).map(({ item }) => item);
    if (unsavedItems.length === 0) return resetQuickAdd();
    updateDraft(() => retainItems(draft, unsavedItems));
    setBatchId(idGenerator.createId());
  };
}
