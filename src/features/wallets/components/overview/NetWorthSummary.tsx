import Info from 'lucide-react-native/icons/info';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Icon, StatusPill, Text, Touchable } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { TrendChart } from '../TrendChart';
import { NetWorthSheet, type NetWorthFigures } from './NetWorthSheet';

export function NetWorthSummary(figures: NetWorthFigures): ReactNode {
  const { netWorth, trend, currency } = figures;
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const hasIncreased = trend.changeMinor > 0;

  return (
    <View className="gap-1">
      <Touchable accessibilityHint={t('wallets.netWorth.explain')} onPress={() => setIsBreakdownOpen(true)}>
        <View className="flex-row items-center gap-1.5">
          <Text variant="callout" color="secondary">
            {t('wallets.netWorth.title')}
          </Text>
          <Icon icon={Info} size={14} color="secondary" />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AmountText
            testID="netWorth"
            amountMinor={netWorth.totalMinor}
            currency={currency}
            size="large"
            hasCurrencyLabel
            isAnimated
          />
          {trend.changeMinor !== 0 && (
            <StatusPill
              icon={hasIncreased ? TrendingUp : TrendingDown}
              tint={hasIncreased ? 'green' : 'neutral'}
              label={t('wallets.netWorth.change', {
                amount: formatAmount(trend.changeMinor, currency, { sign: 'always' }),
              })}
            />
          )}
        </View>
      </Touchable>
      <TrendChart title={t('wallets.netWorth.chart')} points={trend.points} currency={currency} interval="month" />
      {isBreakdownOpen && <NetWorthSheet {...figures} onClose={() => setIsBreakdownOpen(false)} />}
    </View>
  );
}
