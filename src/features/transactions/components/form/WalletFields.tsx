import { isAssetWallet } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { getCurrencyLabel } from '@safi/core/reference';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup, SelectField, useWalletOptions } from '@/components';
import { useTranslation } from '@/i18n';
import { UNTRACKED_WALLET_ID } from '../../form/formValues';
import { getFieldCurrencies } from '../../form/transactionSchema';
import type { TransactionForm } from '../../hooks/useTransactionForm';
import { ConvertedAmountField } from './ConvertedAmountField';

const TRANSFER_LABELS = {
  debit: { wallet: 'from', counterpart: 'to', counterpartAmount: 'receivedAmount' },
  credit: { wallet: 'to', counterpart: 'from', counterpartAmount: 'sentAmount' },
} as const;

interface WalletFieldsProps {
  form: TransactionForm;
  data: AccountData;
  hasCounterpartAmount: boolean;
  /** More rows for the card of wallets. */
  children: ReactNode;
}

/** The wallet, the other wallet of a transfer, and the amount in each one's currency. */
export function WalletFields({ form, data, hasCounterpartAmount, children }: WalletFieldsProps): ReactNode {
  const { t, language } = useTranslation();
  const { control } = form;
  const [kind, transferDirection, currency, walletId, counterpartWalletId] = useWatch({
    control,
    name: ['kind', 'transferDirection', 'currency', 'walletId', 'counterpartWalletId'],
  });
  const wallets = data.wallets.filter((wallet) => !isAssetWallet(wallet));
  const walletOptions = useWalletOptions(wallets, walletId);
  const counterpartOptions = [
    ...useWalletOptions(wallets, counterpartWalletId),
    { value: UNTRACKED_WALLET_ID, label: t('transactions.form.untrackedAccount'), icon: CircleDashed },
  ];
  const currencies = getFieldCurrencies(data, { kind, currency, walletId, counterpartWalletId });
  const labels = TRANSFER_LABELS[transferDirection];

  return (
    <>
      <RowGroup>
        <SelectField
          control={control}
          name="walletId"
          label={t(`transactions.form.${kind === 'transfer' ? labels.wallet : 'wallet'}`)}
          options={walletOptions}
          isRow
        />
        {kind === 'transfer' && (
          <SelectField
            control={control}
            name="counterpartWalletId"
            label={t(`transactions.form.${labels.counterpart}`)}
            options={counterpartOptions}
            isRow
          />
        )}
        {children}
      </RowGroup>
      {currencies.billedCurrency !== undefined && (
        <ConvertedAmountField
          form={form}
          data={data}
          name="billedAmount"
          label={t('transactions.form.billedAmount', {
            currency: getCurrencyLabel(currencies.billedCurrency, language),
          })}
          currency={currencies.billedCurrency}
        />
      )}
      {hasCounterpartAmount && currencies.counterpartCurrency !== undefined && (
        <ConvertedAmountField
          form={form}
          data={data}
          name="counterpartAmount"
          label={t(`transactions.form.${labels.counterpartAmount}`)}
          currency={currencies.counterpartCurrency}
        />
      )}
    </>
  );
}
