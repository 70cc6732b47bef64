import type { AccountData } from '@safi/core/records';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField, PickerSheet, useCurrencyOptions } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import type { TransactionForm } from '../../hooks/useTransactionForm';

/** The amount, with a link that changes its currency. */
export function MoneyField({ form, data }: { form: TransactionForm; data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currency = useWatch({ control: form.control, name: 'currency' });
  const currencyOptions = useCurrencyOptions(data.ledger.currency);
  return (
    <>
      <AmountField
        control={form.control}
        name="amount"
        label={t('transactions.form.amount')}
        labelAction={{ label: t('transactions.form.changeCurrency'), onPress: () => setIsPickerOpen(true) }}
        currency={currency}
        isLarge
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('transactions.form.currency')}
        options={currencyOptions}
        value={currency}
        onSelect={(code) => form.setValue('currency', code, { shouldDirty: true })}
      />
    </>
  );
}
