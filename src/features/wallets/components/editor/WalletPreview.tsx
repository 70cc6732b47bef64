import { isAssetWallet } from '@safi/core/ledger';
import { hasInstitution } from '@safi/core/wallets';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useTranslation } from '@/i18n';
import type { WalletFormValues } from '../../form/walletFormSchema';
import { getPreviewAssetValue, getPreviewBalance } from '../../form/walletFormValues';
import { useKnownPrice, type EditedWallet } from '../../hooks/useKnownPrice';
import { WalletCardFace } from '../WalletCardFace';

export function WalletPreview({ control, walletId }: EditedWallet): ReactNode {
  const { t } = useTranslation();
  const values = useWatch({ control, compute: (formValues: WalletFormValues) => formValues });
  const knownPrice = useKnownPrice({ control, walletId });
  const { name, type, currency, last4 } = values;
  const openingStatus = { icon: Flag, label: t('wallets.form.openingBalance') };
  return (
    <WalletCardFace
      name={name}
      type={type}
      currency={currency}
      last4={hasInstitution(type) ? last4[0] : undefined}
      status={walletId === undefined || isAssetWallet(values) ? undefined : openingStatus}
      balanceMinor={isAssetWallet(values) ? getPreviewAssetValue(values, knownPrice?.price) : getPreviewBalance(values)}
    />
  );
}
