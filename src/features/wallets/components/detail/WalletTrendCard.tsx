import { isAssetWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { getRecentFlows, getWalletTrend } from '@safi/core/wallets';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, Columns, SectionHeader, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { useWalletTint } from '../../hooks/useWalletTint';
import { TrendChart } from '../TrendChart';

/** Renders nothing for an asset without a price, or a wallet that did not move in the period. */
export function WalletTrendCard({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const today = useToday();
  const tint = useWalletTint(wallet);
  const points = useMemo(() => getWalletTrend(data, wallet, today), [data, wallet, today]);
  const { inflowMinor, outflowMinor } = getRecentFlows(data, wallet.id, today);
  const { currency } = wallet;
  const isAsset = isAssetWallet(wallet);
  const hasFlows = inflowMinor > 0 || outflowMinor > 0;
  if (isAsset ? points.length === 0 : !hasFlows) return null;

  const title = t(isAsset ? 'wallets.detail.valueTrend' : 'wallets.detail.trend');
  return (
    <>
      <SectionHeader title={title} />
      <Card className="gap-2">
        {hasFlows && (
          <Columns>
            <View accessible>
              <Text variant="caption">{t('wallets.detail.moneyIn')}</Text>
              <AmountText amountMinor={inflowMinor} currency={currency} size="medium" color="income" sign="always" />
            </View>
            <View accessible>
              <Text variant="caption">{t('wallets.detail.moneyOut')}</Text>
              <AmountText amountMinor={outflowMinor} currency={currency} size="medium" />
            </View>
          </Columns>
        )}
        <TrendChart
          title={title}
          points={points}
          currency={currency}
          interval={isAsset ? 'month' : 'day'}
          tint={tint}
        />
      </Card>
    </>
  );
}
