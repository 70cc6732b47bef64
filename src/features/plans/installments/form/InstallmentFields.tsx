import { findWallet } from '@safi/core/ledger';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField, DateTimeField, RowGroup, SelectField, TextField } from '@/components';
import { useCategoryKindOptions } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { parseInteger, WalletField } from '@/shared';
import { useAccountData } from '@/storage';
import { PaymentCountChips } from '../components/PaymentCountChips';
import type { InstallmentForm } from './installmentForm';

interface InstallmentFieldsProps {
  form: InstallmentForm;
  /** A converted purchase fixes the price and the category. */
  hasPurchase: boolean;
  /** When false, the currency follows the selected wallet. */
  isCurrencyFixed: boolean;
}

export function InstallmentFields({
  form: { control, setValue },
  hasPurchase,
  isCurrencyFixed,
}: InstallmentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const [currency, categoryId, paymentCount, priorPaymentCount] = useWatch({
    control,
    name: ['currency', 'categoryId', 'paymentCount', 'priorPaymentCount'],
  });
  const categoryOptions = useCategoryKindOptions(data, ['expense'], categoryId);
  const nextNumber = parseInteger(priorPaymentCount) + 1;
  const dueDateLabel =
    nextNumber > 1 ? t('installments.form.nextDate', { number: nextNumber }) : t('installments.form.firstDate');
  const countProps = { control, inputMode: 'numeric', maxLength: 3, selectTextOnFocus: true } as const;

  function selectWalletCurrency(walletId: string): void {
    if (!isCurrencyFixed) setValue('currency', findWallet(data, walletId)?.currency ?? currency);
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('installments.form.name')}
        placeholder={t('installments.form.namePlaceholder')}
      />
      {!hasPurchase && (
        <AmountField
          control={control}
          name="principal"
          label={t('installments.detail.price')}
          currency={currency}
          isLarge
        />
      )}
      <View className="gap-1">
        <TextField {...countProps} name="paymentCount" label={t('installments.form.paymentCount')} />
        <PaymentCountChips
          selectedCount={parseInteger(paymentCount)}
          onSelect={(count) => setValue('paymentCount', String(count), { shouldDirty: true, shouldValidate: true })}
        />
      </View>
      <AmountField
        control={control}
        name="fee"
        label={t('installments.detail.fee')}
        hint={t('installments.form.feeHint')}
        currency={currency}
        isOptional
      />
      {!hasPurchase && (
        <TextField
          {...countProps}
          name="priorPaymentCount"
          label={t('installments.form.priorPaymentCount')}
          hint={t('installments.form.priorPaymentHint')}
          placeholder="0"
          isOptional
        />
      )}
      <RowGroup>
        <DateTimeField control={control} name="dueDate" mode="date" label={dueDateLabel} isRow />
        <WalletField
          control={control}
          name="walletId"
          label={t('installments.detail.wallet')}
          onSelect={selectWalletCurrency}
          isRow
        />
        {!hasPurchase && (
          <SelectField
            control={control}
            name="categoryId"
            label={t('recurring.form.category')}
            options={categoryOptions}
            isRow
          />
        )}
      </RowGroup>
    </>
  );
}
