import { findWallet, isAssetWallet } from '@safi/core/ledger';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  Card,
  DateTimeField,
  KeyValueRow,
  SelectField,
  TextField,
  useWalletOptions,
} from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';
import { useAccountData } from '../../../storage';
import { useCategoryKindOptions } from '../../transactions/hooks/useCategoryKindOptions';
import type { PlanFormControl } from './planForm';

interface PlanFieldsProps {
  control: PlanFormControl;
  /** The amount of the converted purchase, which also fixes the currency and the category. */
  purchaseMinor?: number;
  /** Absent when the plan's currency does not follow its wallet. */
  onWalletCurrencyChange?: (currency: string) => void;
}

export function PlanFields({ control, purchaseMinor, onWalletCurrencyChange }: PlanFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const data = useAccountData();
  const [currency, walletId, categoryId, priorPaymentCount] = useWatch({
    control,
    name: ['currency', 'walletId', 'categoryId', 'priorPaymentCount'],
  });
  const walletOptions = useWalletOptions(
    data.wallets.filter((wallet) => !isAssetWallet(wallet)),
    walletId,
  );
  const categoryOptions = useCategoryKindOptions(data, ['expense'], categoryId);
  const hasPurchase = purchaseMinor !== undefined;
  const countProps = { control, keyboardType: 'number-pad', maxLength: 3, selectTextOnFocus: true } as const;

  return (
    <>
      {hasPurchase && (
        <Card>
          <KeyValueRow isTotal label={t('installments.detail.price')} value={formatMoney(purchaseMinor, currency)} />
        </Card>
      )}
      <TextField
        control={control}
        name="name"
        label={t('installments.form.name')}
        placeholder={t('installments.form.namePlaceholder')}
      />
      {!hasPurchase && (
        <AmountField control={control} name="principal" label={t('installments.detail.price')} currency={currency} />
      )}
      <TextField {...countProps} name="paymentCount" label={t('installments.form.paymentCount')} />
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
      <DateTimeField
        control={control}
        name="dueDate"
        mode="date"
        label={t(priorPaymentCount === '' ? 'installments.form.firstDate' : 'installments.form.nextDate')}
      />
      <SelectField
        control={control}
        name="walletId"
        label={t('installments.detail.wallet')}
        options={walletOptions}
        onSelect={(selectedId) => onWalletCurrencyChange?.(findWallet(data, selectedId)?.currency ?? currency)}
      />
      {!hasPurchase && (
        <SelectField
          control={control}
          name="categoryId"
          label={t('recurring.form.category')}
          options={categoryOptions}
        />
      )}
    </>
  );
}
