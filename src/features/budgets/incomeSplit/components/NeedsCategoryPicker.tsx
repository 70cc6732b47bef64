import { listCategories } from '@safi/core/reference';
import type { ReactNode } from 'react';

import { Chip, ChipRow, FieldFrame, useCategoryOptions } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

interface NeedsCategoryPickerProps {
  categoryIds: readonly string[];
  onChange: (categoryIds: string[]) => void;
}

export function NeedsCategoryPicker({ categoryIds, onChange }: NeedsCategoryPickerProps): ReactNode {
  const { t } = useTranslation();
  const options = useCategoryOptions(listCategories(useAccountData()).filter(({ kind }) => kind === 'expense'));

  function toggleCategory(categoryId: string): void {
    onChange(
      categoryIds.includes(categoryId) ? categoryIds.filter((id) => id !== categoryId) : [...categoryIds, categoryId],
    );
  }

  return (
    <FieldFrame label={t('incomeSplit.form.needsCategories')} hint={t('incomeSplit.form.needsHint')}>
      <ChipRow>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            isSelected={categoryIds.includes(value)}
            onPress={() => toggleCategory(value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
