import { isLedgerOwner } from '@safi/core/ledger';
import type { ZakatCalculation } from '@safi/core/wallets';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, RowGroup, Text, WALLET_ICONS } from '@/components';
import { RateSheet, useRateFormatter } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

export function GoldPriceCard({ goldPrice }: Pick<ZakatCalculation, 'goldPrice'>): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails } = useFormatter();
  const { formatPrice } = useRateFormatter();
  const data = useAccountData();
  const { currency } = data.ledger;
  const isOwner = isLedgerOwner(data);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ItemRow
          {...WALLET_ICONS.gold}
          title={t('zakat.price.title')}
          subtitle={
            goldPrice
              ? formatDetails(formatPrice(goldPrice.price, currency), formatDay(goldPrice.date, 'short'))
              : t(isOwner ? 'rates.noPrice' : 'rates.ownerOnly')
          }
          control={
            isOwner && (
              <Button
                size="small"
                variant={goldPrice && !goldPrice.isStale ? 'tonal' : 'primary'}
                label={t(goldPrice ? 'zakat.price.update' : 'rates.enter')}
                onPress={() => setIsSheetOpen(true)}
              />
            )
          }
        >
          {goldPrice?.isStale && (
            <Text variant="caption" color="warning">
              {t('zakat.price.stale')}
            </Text>
          )}
        </ItemRow>
      </RowGroup>
      {isSheetOpen && <RateSheet asset="gold" currency={currency} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
