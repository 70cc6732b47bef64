import type { HomeFigures } from '@safi/core/home';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

/** Today's spending on the hero card. With a target, a bar compares it with the day's figure. */
export function DayProgressSummary({ figures }: { figures: HomeFigures }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useAccountData().ledger;
  const { hasTarget, remainingMinor, remainingDayCount, countdown, amountMinor } = figures.safeToSpend;
  const { spentMinor, paidBillsMinor, excludedMinor, spentRatio } = figures.dayProgress;
  const formatMoney = (minorUnits: number): string => formatter.formatMoney(minorUnits, currency);

  return (
    <View className="gap-2 pt-2">
      {hasTarget && (
        <ProgressBar
          ratio={spentRatio}
          tint="onPrimary"
          accessibilityLabel={t('home.hero.progress', {
            spent: formatMoney(spentMinor),
            amount: formatMoney(amountMinor),
          })}
        />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color="onPrimary">
          {t(spentMinor < 0 ? 'home.hero.refundedToday' : 'home.hero.spentToday', {
            amount: formatter.formatAmount(spentMinor, currency, { sign: 'never' }),
          })}
        </Text>
        <Text variant="label" color="onPrimary">
          {t(`home.hero.${countdown}`, { count: remainingDayCount })}
        </Text>
      </View>
      {paidBillsMinor > 0 && (
        <Text variant="caption" color="onPrimary">
          {t(hasTarget ? 'home.hero.paidBills' : 'home.hero.paidBillsWithoutTarget', {
            amount: formatMoney(paidBillsMinor),
          })}
        </Text>
      )}
      {excludedMinor > 0 && (
        <Text variant="caption" color="onPrimary">
          {t('home.hero.excluded', { amount: formatMoney(excludedMinor) })}
        </Text>
      )}
      {hasTarget && amountMinor === 0 && (
        <View className="border-t border-onPrimaryTrack pt-2">
          <Text variant="label" weight="regular" color="onPrimary">
            {remainingMinor < 0
              ? t('home.hero.overTarget', { amount: formatMoney(-remainingMinor) })
              : t('home.hero.nothingLeft')}
          </Text>
        </View>
      )}
    </View>
  );
}
