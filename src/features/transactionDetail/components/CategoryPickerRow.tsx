import { getCategory } from '@safi/core/reference';
import { canChangeTransaction, getCategoryKind } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';

import { CategoryAvatar, ItemRow, PickerSheet } from '@/components';
import { useCategoryKindOptions, useEditTransaction } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { SectionProps } from './sectionProps';

export function CategoryPickerRow({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const data = useAccountData();
  const editTransaction = useEditTransaction(transaction);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const category = getCategory(data, transaction.categoryId);
  const options = useCategoryKindOptions(data, [getCategoryKind(transaction)], category.id);
  const canChange = canChangeTransaction(data, transaction);

  return (
    <>
      <ItemRow
        leading={<CategoryAvatar category={category} />}
        title={formatName(category)}
        subtitle={t('transactions.form.category')}
        hasChevron={canChange}
        onPress={canChange ? () => setIsPickerOpen(true) : undefined}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('transactions.form.category')}
        options={options}
        value={category.id}
        onSelect={(categoryId) => categoryId !== category.id && editTransaction({ categoryId })}
      />
    </>
  );
}
