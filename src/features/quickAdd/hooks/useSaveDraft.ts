import { planQuickAdd, previewQuickAdd, retainItems, type QuickAddDraft } from '@safi/core/quickAdd';
import { planUndoChanges, type AccountData, type RecordChange } from '@safi/core/records';
import { useState } from 'react';

import { useEntryQuestions, useFormatSavedMessage } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { resetQuickAdd, updateDraft } from '../quickAddStore';

const UNDONE_COLLECTIONS = ['transactions', 'captures', 'debts', 'matchAnswers', 'activeDays'];

/** The Cash wallet stays. */
function planUndoSave(previousData: AccountData, changes: readonly RecordChange[]): RecordChange[] {
  return planUndoChanges(
    previousData,
    changes.filter(({ collection }) => UNDONE_COLLECTIONS.includes(collection)),
  );
}

/** Returns the function that posts the complete rows. The sheet stays open with any row that has an error. */
export function useSaveDraft(): (draft: QuickAddDraft) => Promise<void> {
  const { t } = useTranslation();
  const { clock, idGenerator } = useServices();
  const commitWithUndo = useUndoableCommit();
  const shownData = useAccountData();
  const askEntryQuestions = useEntryQuestions();
  const formatSavedMessage = useFormatSavedMessage();
  const [batchId, setBatchId] = useState(() => idGenerator.createId());

  return async (draft) => {
    const now = clock.getNow();
    const rows = previewQuickAdd(shownData, draft, now);
    const planChanges = await askEntryQuestions((data) => planQuickAdd(data, rows, batchId, now));
    if (!planChanges) return;
    const count = rows.filter(({ transaction }) => transaction).length;
    await commitWithUndo(
      planChanges,
      (changes) => formatSavedMessage(t('quickAdd.added', { count }), changes),
      (_data, { previousData, changes }) => planUndoSave(previousData, changes),
    );

    const unsavedItems = rows.filter(({ error }) => error).map(({ item }) => item);
    if (unsavedItems.length === 0) return resetQuickAdd();
    updateDraft(() => retainItems(draft, unsavedItems));
    setBatchId(idGenerator.createId());
  };
}
