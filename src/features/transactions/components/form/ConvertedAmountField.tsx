import { findPrice } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '@/components';
import { useTranslation } from '@/i18n';
import type { TransactionForm } from '../../hooks/useTransactionForm';

interface ConvertedAmountFieldProps {
  form: TransactionForm;
  data: AccountData;
  name: 'billedAmount' | 'counterpartAmount';
  label: string;
  currency: string;
}

/** The amount in a wallet's own currency. Its hint says what happens when it is left empty. */
export function ConvertedAmountField({ form, data, name, label, currency }: ConvertedAmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState } = form;
  const [sourceCurrency, date, text] = useWatch({ control, name: ['currency', 'date', name] });

  function getHint(): string | undefined {
    if (sourceCurrency === currency) return t('transactions.form.sameAmountHint');
    if (text !== '') return undefined;
    const hasOwnRate = Boolean(formState.defaultValues?.[name]) && formState.defaultValues?.currency === sourceCurrency;
    const hasRate = hasOwnRate || findPrice(data, sourceCurrency, currency, date) !== undefined;
    return t(hasRate ? 'transactions.form.savedRateHint' : 'transactions.form.noRateHint');
  }

  return (
    <AmountField
      control={control}
      name={name}
      label={label}
      currency={currency}
      hint={getHint()}
      placeholder=""
      isOptional
    />
  );
}
