import type { CategoryDefinition } from '@safi/core/reference';
import { planArchiveCategory } from '@safi/core/transactions';

import { useFormatter, useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';

/** Returns a function that archives or restores a category and offers Undo. */
export function useSetCategoryArchived(): (category: CategoryDefinition, isArchived: boolean) => Promise<void> {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const commitWithUndo = useUndoableCommit();

  return (category, isArchived) =>
    commitWithUndo(
      (data) => planArchiveCategory(data, category.id, isArchived),
      t(isArchived ? 'categories.archived' : 'categories.restored', { name: formatName(category) }),
      (data) => planArchiveCategory(data, category.id, !isArchived),
    );
}
