import { planArchiveCategory } from '@safi/core/categories';
import type { CategoryDefinition } from '@safi/core/ledger';

import { showToast } from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';
import { useRecordStore } from '../../../storage';

/** Returns a function that archives or restores a category and offers Undo. */
export function useSetCategoryArchived(): (category: CategoryDefinition, isArchived: boolean) => Promise<void> {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { commitChanges } = useRecordStore();
  return async (category, isArchived) => {
    await commitChanges((data) => planArchiveCategory(data, category.id, isArchived));
    showToast({
      message: t(isArchived ? 'categories.archived' : 'categories.restored', { name: formatName(category) }),
      onUndo: () => commitChanges((data) => planArchiveCategory(data, category.id, !isArchived)),
    });
  };
}
