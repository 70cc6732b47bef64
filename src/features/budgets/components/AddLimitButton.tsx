import { listCategories } from '@safi/core/reference';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { IconButton, PickerSheet, useCategoryOptions } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { LimitSheet } from './LimitSheet';

export function AddLimitButton(): ReactNode {
  const { t } = useTranslation();
  const options = useCategoryOptions(listCategories(useAccountData()).filter(({ kind }) => kind === 'expense'));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [categoryId, setCategoryId] = useState<string>();

  return (
    <>
      <IconButton icon={Plus} accessibilityLabel={t('budgets.addLimit')} onPress={() => setIsPickerOpen(true)} />
      <PickerSheet
        isOpen={isPickerOpen}
        title={t('budgets.addLimit')}
        options={options}
        onSelect={setCategoryId}
        onClose={() => setIsPickerOpen(false)}
      />
      {categoryId !== undefined && <LimitSheet categoryId={categoryId} onClose={() => setCategoryId(undefined)} />}
    </>
  );
}
