import { isAssetWallet } from '@safi/core/ledger';
import { hasInstitution } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { WalletFormValues } from '../../form/walletFormSchema';
import { getPreviewAssetValue, getPreviewBalance } from '../../form/walletFormValues';
import { useKnownPrice, type EditedWallet } from '../../hooks/useKnownPrice';
import { PaymentCard } from '../PaymentCard';

export function WalletPreview({ control, walletId }: EditedWallet): ReactNode {
  const values = useWatch({ control, compute: (formValues: WalletFormValues) => formValues });
  const knownPrice = useKnownPrice({ control, walletId });
  const { name, type, currency, last4 } = values;
  return (
    <PaymentCard
      name={name}
      type={type}
      currency={currency}
      last4={hasInstitution(type) ? last4[0] : undefined}
      balanceMinor={isAssetWallet(values) ? getPreviewAssetValue(values, knownPrice?.price) : getPreviewBalance(values)}
    />
  );
}
