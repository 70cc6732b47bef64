import { getPayPeriod } from '@safi/core/ledger';
import type { CategoryDefinition } from '@safi/core/reference';
import { createTransactionSelector } from '@safi/core/transactions';
import type { ReactNode } from 'react';

import { Button, CategoryAvatar, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { useSetCategoryArchived } from '../hooks/useSetCategoryArchived';

export function CategoryListRow({ category, canEdit }: { category: CategoryDefinition; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const navigation = useAppNavigation();
  const setCategoryArchived = useSetCategoryArchived();
  const data = useAccountData();
  const range = getPayPeriod(data, useToday());
  const count = createTransactionSelector(data, { range, categoryId: category.id })(data.transactions).transactionCount;

  const restoreButton = (
    <Button
      variant="tonal"
      size="small"
      label={t('categories.restore')}
      onPress={() => setCategoryArchived(category, false)}
    />
  );

  return (
    <ItemRow
      leading={<CategoryAvatar category={category} />}
      title={formatName(category)}
      subtitle={count > 0 && t('categories.usage', { count })}
      hasChevron={canEdit && !category.archived}
      control={canEdit && category.archived && restoreButton}
      onPress={canEdit ? () => navigation.navigate('CategoryForm', { categoryId: category.id }) : undefined}
    />
  );
}
