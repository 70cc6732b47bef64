import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { AmountField, PickerSheet, useCurrencyOptions } from '@/components';
import type { FieldBinding } from '@/components/forms/useField';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

interface PlanAmountFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string;
  currency: string;
  /** Absent for a saved plan, whose currency is fixed. */
  onChangeCurrency?: (currency: string) => void;
}

export function PlanAmountField<Values extends FieldValues, Output>({
  onChangeCurrency,
  ...fieldProps
}: PlanAmountFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const options = useCurrencyOptions(useAccountData().ledger.currency);
  const [isOpen, setIsOpen] = useState(false);
  if (!onChangeCurrency) return <AmountField isLarge {...fieldProps} />;

  const labelAction = { label: t('transactions.form.changeCurrency'), onPress: () => setIsOpen(true) };
  return (
    <>
      <AmountField isLarge labelAction={labelAction} {...fieldProps} />
      <PickerSheet
        title={t('transactions.form.currency')}
        isOpen={isOpen}
        options={options}
        value={fieldProps.currency}
        onSelect={onChangeCurrency}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
