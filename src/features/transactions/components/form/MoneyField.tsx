import type { AccountData } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField, Icon, PickerSheet, resolveCategoryIcon, useCurrencyOptions, useIsStacked } from '@/components';
import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';
import type { TransactionForm } from '../../hooks/useTransactionForm';

/** The amount on a card in its category's tint, with a link that changes its currency. */
export function MoneyField({
  form,
  data,
  hint,
}: {
  form: TransactionForm;
  data: AccountData;
  hint?: string;
}): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { tints } = useTheme();
  const isStacked = useIsStacked();
  const [kind, categoryId, currency] = useWatch({ control: form.control, name: ['kind', 'categoryId', 'currency'] });
  const category = getCategory(data, categoryId);
  const tint = kind === 'transfer' || category.tint === 'neutral' ? 'blue' : category.tint;
  const currencyOptions = useCurrencyOptions(data.ledger.currency);
  return (
    <View
      className="flex-row items-center gap-3 rounded-hero px-4 pb-3 pt-4"
      style={{ backgroundColor: tints[tint].background }}
    >
      {!isStacked && (
        <View className="h-[48px] w-[48px] items-center justify-center rounded-full bg-card">
          <Icon
            icon={kind === 'transfer' ? ArrowLeftRight : resolveCategoryIcon(category.icon)}
            size={24}
            tint={tint}
          />
        </View>
      )}
      <AmountField
        control={form.control}
        name="amount"
        label={t('transactions.form.amount')}
        labelAction={{ label: t('transactions.form.changeCurrency'), onPress: () => setIsPickerOpen(true) }}
        currency={currency}
        hint={hint}
        className="flex-1"
        autoFocus={form.formState.defaultValues?.amount === ''}
        isLarge
        isBorderless
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('transactions.form.currency')}
        options={currencyOptions}
        value={currency}
        onSelect={(code) => form.setValue('currency', code, { shouldDirty: true })}
      />
    </View>
  );
}
