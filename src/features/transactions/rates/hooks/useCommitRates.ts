import type { AccountData, RecordChange } from '@safi/core/records';

import { useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';

/** Returns a function that commits a plan and tells the user how many transactions it completed. */
export function useCommitRates(): (planChanges: (data: AccountData) => RecordChange[]) => Promise<void> {
  const { t } = useTranslation();
  const commitWithUndo = useUndoableCommit();
  return (planChanges) =>
    commitWithUndo(planChanges, (changes) => {
      const count = changes.filter(({ collection }) => collection === 'transactions').length;
      return count === 0 ? t('common.states.saved') : t('rates.completed', { count });
    });
}
