import type { CategoryDefinition } from '@safi/core/reference';
import { canArchiveCategory, findCategory, planSaveCategory, type CategoryInput } from '@safi/core/transactions';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  Button,
  CategoryAvatar,
  Columns,
  Screen,
  SegmentedField,
  showToast,
  TextField,
  useDiscardGuard,
  useZodForm,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { useAccountData, useRecordStore } from '@/storage';
import { createCategoryFormSchema, MAX_CATEGORY_NAME_LENGTH } from '../categoryFormSchema';
import { IconPicker } from '../components/IconPicker';
import { TintPicker } from '../components/TintPicker';
import { useKindOptions } from '../hooks/useKindOptions';
import { useSetCategoryArchived } from '../hooks/useSetCategoryArchived';

export function CategoryFormScreen({ route, navigation }: ScreenProps<'CategoryForm'>): ReactNode {
  const { t, language } = useTranslation();
  const { formatName } = useFormatter();
  const { idGenerator } = useServices();
  const { commitChanges } = useRecordStore();
  const data = useAccountData();
  const kindOptions = useKindOptions();
  const setCategoryArchived = useSetCategoryArchived();
  const category = findCategory(data, route.params?.categoryId);

  const [newId] = useState(() => idGenerator.createId());
  const { control, formState, handleSubmit, setValue } = useZodForm(createCategoryFormSchema(data), {
    id: category?.id ?? newId,
    name: category ? formatName(category) : '',
    icon: category?.icon ?? 'coffee',
    tint: category?.tint ?? 'blue',
    kind: category?.kind ?? route.params?.kind ?? 'expense',
  });
  const [icon, tint] = useWatch({ control, name: ['icon', 'tint'] });
  const { disableGuard } = useDiscardGuard(formState.isDirty);

  async function saveCategory(input: CategoryInput): Promise<void> {
    await commitChanges((latestData) => planSaveCategory(latestData, input, language));
    disableGuard();
    navigation.goBack();
    showToast({ message: t('common.states.saved') });
  }

  async function archiveCategory(savedCategory: CategoryDefinition): Promise<void> {
    await setCategoryArchived(savedCategory, true);
    navigation.goBack();
  }

  const archiveButton = category && !category.archived && canArchiveCategory(category.id) && (
    <Button variant="tonal" icon={Archive} label={t('categories.archive')} onPress={() => archiveCategory(category)} />
  );

  return (
    <Screen
      title={t(category ? 'categories.editTitle' : 'categories.newTitle')}
      footer={
        <Columns>
          {archiveButton}
          <Button label={t('common.actions.save')} onPress={handleSubmit(saveCategory)} />
        </Columns>
      }
    >
      <View className="items-center">
        <CategoryAvatar category={{ icon, tint }} size="large" />
      </View>
      <TextField
        control={control}
        name="name"
        label={t('categories.name')}
        placeholder={t('categories.namePlaceholder')}
        maxLength={MAX_CATEGORY_NAME_LENGTH}
      />
      {!category && <SegmentedField control={control} name="kind" label={t('categories.kind')} options={kindOptions} />}
      <TintPicker value={tint} onChange={(value) => setValue('tint', value, { shouldDirty: true })} />
      <IconPicker value={icon} tint={tint} onChange={(value) => setValue('icon', value, { shouldDirty: true })} />
    </Screen>
  );
}
