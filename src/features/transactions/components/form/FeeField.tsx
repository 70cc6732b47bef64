import { findWallet } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField, Chip, ChipRow } from '@/components';
import { useTranslation } from '@/i18n';
import type { TransactionForm } from '../../hooks/useTransactionForm';

/** Most transactions have no fee, so the field starts as a chip. */
export function FeeField({ form: { control }, data }: { form: TransactionForm; data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const [walletId, currency, fee] = useWatch({ control, name: ['walletId', 'currency', 'fee'] });
  const [isExpanded, setIsExpanded] = useState(fee !== '');
  if (!isExpanded) {
    return (
      <ChipRow>
        <Chip icon={Plus} label={t('transactions.form.addFee')} onPress={() => setIsExpanded(true)} />
      </ChipRow>
    );
  }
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
