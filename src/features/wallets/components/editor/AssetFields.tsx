import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SegmentedField } from '@/components';
import { DecimalField, useRateFormatter } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { ASSET_TYPES } from '../../form/WalletTypeGrid';
import { useKnownPrice, type EditedWallet } from '../../hooks/useKnownPrice';
import { TradeFields } from './TradeFields';

const KARAT_OPTIONS = [9, 14, 18, 21, 22, 24].map((karat) => ({ value: karat, label: String(karat) }));

/** Renders nothing unless an asset type is selected. */
export function AssetFields({ control, walletId }: EditedWallet): ReactNode {
  const { t } = useTranslation();
  const { formatLatestPrice } = useRateFormatter();
  const [selectedType, currency] = useWatch({ control, name: ['type', 'currency'] });
  const knownPrice = useKnownPrice({ control, walletId });
  const type = ASSET_TYPES.find((assetType) => assetType === selectedType);
  if (!type) return null;

  return (
    <>
      <DecimalField control={control} name="units" label={t(`wallets.form.units.${type}`)} />
      {type === 'gold' && (
        <SegmentedField control={control} name="karat" label={t('wallets.form.karat')} options={KARAT_OPTIONS} />
      )}
      <DecimalField
        control={control}
        name="price"
        currency={currency}
        label={t(`rates.priceLabels.${type}`)}
        placeholder={knownPrice?.price ?? '0'}
        hint={knownPrice ? formatLatestPrice(knownPrice, currency) : t('wallets.form.priceHint')}
        isOptional
      />
      <TradeFields control={control} />
    </>
  );
}
