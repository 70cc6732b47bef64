import { NEW_RECORD, type CategoryMapping } from '@safi/core/capture';
import { listCategories } from '@safi/core/reference';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { ItemRow, PickerSheet, resolveCategoryIcon, RowGroup, SectionHeader, useCategoryOptions } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';

interface CategoryMappingsProps {
  categories: readonly CategoryMapping[];
  onChoose: (categoryKey: string, categoryId: string) => void;
}

export function CategoryMappings({ categories, onChoose }: CategoryMappingsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatName } = useFormatter();
  const [edited, setEdited] = useState<CategoryMapping>();
  const ownCategories = listCategories(usePersonalAccountData());
  const options = useCategoryOptions(ownCategories.filter(({ kind }) => kind === edited?.category.kind));
  const newOption = {
    value: NEW_RECORD,
    label: t('appImport.newCategory'),
    icon: Plus,
    tint: 'blue',
  } as const;
  if (categories.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('appImport.categories')} />
      <RowGroup>
        {categories.map((mapping) => (
          <ItemRow
            key={mapping.key}
            icon={resolveCategoryIcon(mapping.category.icon)}
            tint={mapping.category.tint}
            title={mapping.name}
            subtitle={formatDetails(
              mapping.isNew
                ? t('appImport.newCategory')
                : t('appImport.goesTo', { name: formatName(mapping.category) }),
              t('statementImport.rowCount', { count: mapping.entries.length }),
            )}
            hasChevron
            onPress={() => setEdited(mapping)}
          />
        ))}
      </RowGroup>
      {edited && (
        <PickerSheet
          isOpen
          onClose={() => setEdited(undefined)}
          title={edited.name}
          subtitle={t('appImport.chooseCategory')}
          options={options.some(({ label }) => label === edited.name) ? options : [newOption, ...options]}
          value={edited.isNew ? NEW_RECORD : edited.category.id}
          onSelect={(categoryId) => onChoose(edited.key, categoryId)}
        />
      )}
    </>
  );
}
