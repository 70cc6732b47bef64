import { findPrice, type RatePair } from '@safi/core/ledger';
import { getRateKind } from '@safi/core/wallets';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, Text, WALLET_ICONS } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { getCurrencyIcon } from '../currencyIcons';
import { useRateFormatter } from '../hooks/useRateFormatter';
import { RateSheet } from './RateSheet';

interface RateRowProps {
  pair: RatePair;
  /** What is not counted without the rate. When set, the row asks for it even if a price is stored. */
  missingReason?: string;
}

/** Shows the pair's latest price and opens its history, or asks for a price that is missing. */
export function RateRow({ pair: { asset, currency }, missingReason }: RateRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatTransfer } = useFormatter();
  const { formatAssetName, formatPrice, formatUnit } = useRateFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const latest = findPrice(data, asset, currency, useToday());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const kind = getRateKind(data, asset) ?? 'fund';
  const iconProps = kind === 'currency' ? getCurrencyIcon(asset) : WALLET_ICONS[kind];
  const name = formatAssetName(asset);

  return (
    <>
      {latest && missingReason === undefined ? (
        <ItemRow
          {...iconProps}
          title={name}
          subtitle={formatDetails(formatUnit(asset), formatDay(latest.date, 'short'))}
          trailing={<Text variant="bodyStrong">{formatPrice(latest.price, currency)}</Text>}
          onPress={() => navigation.navigate('RateHistory', { asset, currency })}
        />
      ) : (
        <ItemRow
          {...iconProps}
          title={currency === data.ledger.currency ? name : formatTransfer(name, formatAssetName(currency))}
          subtitle={missingReason ?? t('rates.noPrice')}
          control={<Button label={t('rates.enter')} size="small" onPress={() => setIsSheetOpen(true)} />}
        />
      )}
      {isSheetOpen && <RateSheet asset={asset} currency={currency} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
