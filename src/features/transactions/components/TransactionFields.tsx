import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type AccountData, type Transaction } from '@safi/core/records';
import { ENTRY_KINDS } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SegmentedControl, TextField } from '@/components';
import { useTranslation } from '@/i18n';
import { useRateHint } from '../hooks/useRateHint';
import type { TransactionForm } from '../hooks/useTransactionForm';
import { CategoryField } from './form/CategoryField';
import { DateTimeFields } from './form/DateTimeFields';
import { FeeField } from './form/FeeField';
import { MoneyField } from './form/MoneyField';
import { WalletFields } from './form/WalletFields';

export interface TransactionFieldsProps {
  /** From `useTransactionForm`, with the same `data`. */
  form: TransactionForm;
  data: AccountData;
  hiddenFields?: readonly ('kind' | 'categoryId' | 'merchant' | 'fee' | 'counterpartAmount')[];
  categoryHint?: string;
  /** The saved transaction that the form edits. */
  edited?: Transaction;
}

/** The fields of a transaction, as children of a `Screen` or a `Sheet`. */
export function TransactionFields({
  form,
  data,
  hiddenFields = [],
  categoryHint,
  edited,
}: TransactionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const rateHint = useRateHint(form, data, edited);

  return (
    <>
      {!hiddenFields.includes('kind') && (
        <SegmentedControl
          accessibilityLabel={t('transactions.form.kind')}
          options={ENTRY_KINDS.map((value) => ({ value, label: t(`transactions.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => form.setValue('kind', value, { shouldDirty: true })}
        />
      )}
      <MoneyField form={form} data={data} hint={rateHint} />
      {kind !== 'transfer' && !hiddenFields.includes('merchant') && (
        <TextField
          control={control}
          name="merchant"
          label={t(kind === 'income' ? 'transactions.form.payer' : 'transactions.form.merchant')}
          placeholder={t(
            kind === 'income' ? 'transactions.form.payerPlaceholder' : 'transactions.form.merchantPlaceholder',
          )}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          isOptional
        />
      )}
      {kind !== 'transfer' && !hiddenFields.includes('categoryId') && (
        <CategoryField form={form} data={data} hint={categoryHint} />
      )}
      <WalletFields form={form} data={data} hasCounterpartAmount={!hiddenFields.includes('counterpartAmount')}>
        <DateTimeFields form={form} data={data} edited={edited} />
      </WalletFields>
      {!hiddenFields.includes('fee') && <FeeField form={form} data={data} />}
      <TextField
        control={control}
        name="note"
        label={t('transactions.form.note')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        isOptional
      />
    </>
  );
}
