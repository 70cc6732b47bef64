import { findShortfall, type Forecast } from '@safi/core/home';
import { getCurrencyExponent } from '@safi/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BalanceChart, EmphasizedText, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useEstimateFormatter } from './useEstimateFormatter';

export function ForecastHeadline({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { formatEstimate, formatRoundedAmount } = useEstimateFormatter();
  const { dailyMinor, cardDailyMinor, beforePaydayMinor } = forecast;
  const shortfall = findShortfall(forecast);
  const amount = formatEstimate(shortfall?.amountMinor ?? beforePaydayMinor);
  const surplusKey = dailyMinor === undefined ? 'billsOnly' : 'beforePayday';
  const sentences = [
    dailyMinor ? t('ahead.basis.usual', { amount: formatRoundedAmount(dailyMinor) }) : t('ahead.basis.billsOnly'),
  ];
  if (cardDailyMinor > 0) sentences.push(t('ahead.basis.cards', { amount: formatRoundedAmount(cardDailyMinor) }));

  return (
    <View className="gap-1">
      <EmphasizedText
        variant="title"
        text={t(`ahead.headline.${shortfall ? 'shortfall' : surplusKey}`, { amount })}
        emphasis={amount}
        emphasisColor={shortfall ? 'danger' : 'income'}
      />
      <Text variant="caption">{sentences.join(' ')}</Text>
    </View>
  );
}

export function ForecastChart({ forecast: { days, lowestDay, openingMinor } }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDay, formatDetails } = useFormatter();
  const { formatEstimate } = useEstimateFormatter();
  const { currency } = useAccountData().ledger;
  const lastDay = days.at(-1) ?? lowestDay;
  return (
    <BalanceChart
      points={days.map(({ date, balanceMinor, flowMinor }) => ({
        label: formatDay(date, 'short'),
        valueLabel: formatEstimate(balanceMinor),
        value: balanceMinor,
        step: flowMinor,
      }))}
      marker={{
        index: days.indexOf(lowestDay),
        label: formatDetails(t('ahead.chart.lowest'), formatDay(lowestDay.date, 'short')),
      }}
      minTickStep={10 ** getCurrencyExponent(currency)}
      formatTick={(amountMinor) => formatAmount(amountMinor, currency)}
      accessibilityLabel={t('ahead.chart.summary', {
        opening: formatEstimate(openingMinor),
        closing: formatEstimate(lastDay.balanceMinor),
        endDate: formatDate(lastDay.date),
        lowest: formatEstimate(lowestDay.balanceMinor),
        lowestDate: formatDate(lowestDay.date),
      })}
    />
  );
}
