import { isLedgerOwner } from '@safi/core/ledger';
import type { Category } from '@safi/core/records';
import { listCategories } from '@safi/core/reference';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { IconButton, Notice, RowGroup, Screen, SectionHeader, SegmentedControl, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAccountData } from '@/storage';
import { CategoryListRow } from '../components/CategoryListRow';
import { useKindOptions } from '../hooks/useKindOptions';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const kindOptions = useKindOptions();
  const [kind, setKind] = useState<Category['kind']>('expense');
  const canEdit = isLedgerOwner(data);
  const categories = listCategories(data).filter((category) => category.kind === kind);

  function renderRows(isArchived: boolean): ReactNode {
    return categories
      .filter(({ archived = false }) => archived === isArchived)
      .map((category) => <CategoryListRow key={category.id} category={category} canEdit={canEdit} />);
  }

  const addButton = (
    <IconButton
      icon={Plus}
      accessibilityLabel={t('categories.newTitle')}
      onPress={() => navigation.navigate('CategoryForm', { kind })}
    />
  );

  return (
    <Screen title={t('categories.title')} actions={canEdit && addButton}>
      {!canEdit && <Notice icon={Lock} message={t('categories.ownerOnly')} />}
      <SegmentedControl
        accessibilityLabel={t('categories.kind')}
        options={kindOptions}
        value={kind}
        onChange={setKind}
      />
      <RowGroup>{renderRows(false)}</RowGroup>
      {categories.some(({ archived }) => archived) && (
        <>
          <SectionHeader title={t('categories.archivedTitle')} />
          <RowGroup>{renderRows(true)}</RowGroup>
          <Text variant="caption">{t('categories.archiveHint')}</Text>
        </>
      )}
      <Text variant="caption">{t('categories.credit')}</Text>
    </Screen>
  );
}
