import { isAssetWallet } from '@safi/core/ledger';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { SelectField, useWalletOptions } from '@/components';
import type { FieldBinding } from '@/components/forms/useField';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

interface WalletFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string;
  hint?: string;
  placeholder?: string;
  isOptional?: boolean;
  isRow?: boolean;
  onSelect?: (walletId: string) => void;
}

export function WalletField<Values extends FieldValues, Output>(props: WalletFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const walletId: string = useWatch({ control: props.control, name: props.name });
  const moneyWallets = useAccountData().wallets.filter((wallet) => !isAssetWallet(wallet));
  const options = useWalletOptions(moneyWallets, walletId);
  return (
    <SelectField
      options={options}
      isDisabled={options.length === 0}
      placeholder={props.isOptional ? t('plans.fields.noWallet') : undefined}
      {...props}
    />
  );
}
