import type { CategoryAmount } from '@safi/core/ledger';
import { MAX_SPLIT_COUNT } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import { planSplitTransaction } from '@safi/core/transactions';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  AmountField,
  AmountText,
  Button,
  Card,
  CategoryAvatar,
  ItemRow,
  PickerSheet,
  Sheet,
  showToast,
  useZodForm,
} from '@/components';
import {
  createSplitSchema,
  getSplitParts,
  toSplitFormValues,
  useCategoryKindOptions,
  type SplitFormValues,
} from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData, useRecordStore } from '@/storage';
import type { SectionProps } from './sectionProps';
import { SplitBar } from './SplitBar';

export function SplitSheet({ transaction, onClose }: SectionProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatName } = useFormatter();
  const { commitChanges } = useRecordStore();
  const data = useAccountData();
  const [pickerTarget, setPickerTarget] = useState<'mainPart' | 'newPart'>();
  const { control, formState, handleSubmit, setValue } = useZodForm<SplitFormValues, CategoryAmount[]>(
    (values) => createSplitSchema(transaction, values),
    toSplitFormValues(transaction),
  );
  const { fields, append, remove } = useFieldArray({ control, name: 'otherParts' });
  const [mainCategoryId, otherParts] = useWatch({ control, name: ['mainCategoryId', 'otherParts'] });
  const parts = getSplitParts(transaction, { mainCategoryId, otherParts });
  const mainMinor = parts[0].amountMinor;
  const unusedOptions = useCategoryKindOptions(data, ['expense']).filter(({ value }) =>
    parts.every(({ categoryId }) => categoryId !== value),
  );
  const { amountMinor, currency } = transaction;

  function selectCategory(categoryId: string): void {
    if (pickerTarget === 'mainPart') setValue('mainCategoryId', categoryId, { shouldDirty: true });
    else append({ categoryId, amount: '' });
  }

  async function saveSplit(validParts: CategoryAmount[]): Promise<void> {
    await commitChanges((latestData) => planSplitTransaction(latestData, transaction.id, validParts));
    onClose();
    showToast({ message: t('common.states.saved') });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('transactions.split.action')}
      subtitle={t('transactions.split.total', { amount: formatMoney(amountMinor, currency) })}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.actions.save')} onPress={handleSubmit(saveSplit)} />}
    >
      <Card className="gap-2.5">
        <SplitBar parts={parts} />
        <ItemRow
          isFlush
          hasChevron
          leading={<CategoryAvatar category={getCategory(data, mainCategoryId)} />}
          title={formatName(getCategory(data, mainCategoryId))}
          subtitle={t('transactions.split.remainder')}
          trailing={
            <AmountText amountMinor={mainMinor} currency={currency} color={mainMinor > 0 ? 'foreground' : 'danger'} />
          }
          onPress={() => setPickerTarget('mainPart')}
        />
      </Card>
      {fields.map(({ id, categoryId }, index) => (
        <AmountField
          key={id}
          control={control}
          name={`otherParts.${index}.amount`}
          label={formatName(getCategory(data, categoryId))}
          labelAction={{ label: t('common.actions.remove'), onPress: () => remove(index) }}
          currency={currency}
          trailing={
            <View className="pe-2">
              <CategoryAvatar category={getCategory(data, categoryId)} size="small" />
            </View>
          }
        />
      ))}
      {parts.length < MAX_SPLIT_COUNT && unusedOptions.length > 0 && (
        <Button
          variant="tonal"
          size="small"
          icon={Plus}
          label={t('transactions.split.addPart')}
          onPress={() => setPickerTarget('newPart')}
        />
      )}
      <PickerSheet
        isOpen={pickerTarget !== undefined}
        onClose={() => setPickerTarget(undefined)}
        title={t('transactions.form.category')}
        options={unusedOptions}
        onSelect={selectCategory}
      />
    </Sheet>
  );
}
