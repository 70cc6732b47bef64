import { findWallet, isAssetWallet } from '@safi/core/ledger';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  PickerSheet,
  SegmentedField,
  SelectField,
  TextField,
  useCurrencyOptions,
  useWalletOptions,
} from '@/components';
import { useCategoryKindOptions } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { ruleKindSchema, type RuleForm } from './ruleForm';
import { useCategorySuggestion } from './useCategorySuggestion';

/** The fields of the transaction that the rule repeats. */
export function TemplateFields({ form, isBlank }: { form: RuleForm; isBlank: boolean }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const { control, setValue } = form;
  const [kind, currency, categoryId, walletId, counterpartWalletId] = useWatch({
    control,
    name: ['kind', 'currency', 'categoryId', 'walletId', 'counterpartWalletId'],
  });
  const wallets = data.wallets.filter((wallet) => !isAssetWallet(wallet));
  const walletOptions = useWalletOptions(wallets, walletId);
  const counterpartOptions = useWalletOptions(wallets, counterpartWalletId);
  const categoryOptions = useCategoryKindOptions(data, [kind === 'income' ? 'income' : 'expense'], categoryId);
  const currencyOptions = useCurrencyOptions(data.ledger.currency);
  const [isCurrencyOpen, setIsCurrencyOpen] = useState(false);
  const [isCategorySelected, setIsCategorySelected] = useState(!isBlank);
  useCategorySuggestion(form, !isCategorySelected);

  const setCurrency = (value = currency): void => setValue('currency', value, { shouldDirty: true });

  return (
    <>
      <SegmentedField
        control={control}
        name="kind"
        label={t('recurring.form.kind')}
        options={ruleKindSchema.options.map((value) => ({ value, label: t(`recurring.form.kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="name"
        label={t('recurring.form.name')}
        placeholder={t(`recurring.form.namePlaceholders.${kind}`)}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('recurring.form.amount')}
        labelAction={{ label: t('recurring.form.changeCurrency'), onPress: () => setIsCurrencyOpen(true) }}
        currency={currency}
      />
      <PickerSheet
        isOpen={isCurrencyOpen}
        onClose={() => setIsCurrencyOpen(false)}
        title={t('recurring.form.changeCurrency')}
        options={currencyOptions}
        value={currency}
        onSelect={setCurrency}
      />
      <SelectField
        control={control}
        name="walletId"
        label={t(kind === 'income' ? 'recurring.form.toWallet' : 'recurring.form.fromWallet')}
        options={walletOptions}
        onSelect={(selectedId) =>
          currency === findWallet(data, walletId)?.currency && setCurrency(findWallet(data, selectedId)?.currency)
        }
      />
      {kind === 'transfer' ? (
        <SelectField
          key="counterpartWalletId"
          control={control}
          name="counterpartWalletId"
          label={t('recurring.form.toWallet')}
          placeholder={t('recurring.form.untrackedAccount')}
          options={counterpartOptions}
          isOptional
        />
      ) : (
        <SelectField
          key="categoryId"
          control={control}
          name="categoryId"
          label={t('recurring.form.category')}
          options={categoryOptions}
          onSelect={() => setIsCategorySelected(true)}
        />
      )}
    </>
  );
}
