import { findWallet } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import type { TransactionForm } from '../../hooks/useTransactionForm';

export function FeeField({ form: { control }, data }: { form: TransactionForm; data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const [walletId, currency] = useWatch({ control, name: ['walletId', 'currency'] });
  return (
    <AmountField
      control={control}
      name="fee"
      label={t('transactions.form.fee')}
      hint={t('transactions.form.feeHint')}
      currency={findWallet(data, walletId)?.currency ?? currency}
      isOptional
    />
  );
}
