import type { HomeFigures } from '@safi/core/home';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

/** Today's spending on the hero card. With a target, a bar compares it with this morning's figure. */
export function DayProgressSummary({ figures }: { figures: HomeFigures }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency, monthStartDay } = useAccountData().ledger;
  const { hasTarget, remainingMinor, remainingDayCount, amountMinor } = figures.safeToSpend;
  const { spentMinor, morningMinor, paidBillsMinor, excludedMinor, spentRatio, isExhausted } = figures.dayProgress;
  const formatMoney = (minorUnits: number): string => formatter.formatMoney(minorUnits, currency);

  function getExhaustedMessage(): string {
    if (remainingMinor < 0) return t('home.hero.overTarget', { amount: formatMoney(-remainingMinor) });
    if (amountMinor === 0) return t('home.hero.nothingLeft');
    return t('home.hero.exhausted', {
      amount: formatMoney(morningMinor),
      tomorrow: formatMoney(figures.tomorrowMinor),
    });
  }

  return (
    <View className="gap-2 pt-2">
      {hasTarget && (
        <ProgressBar
          ratio={spentRatio}
          tint="onPrimary"
          accessibilityLabel={t('home.hero.progress', {
            spent: formatMoney(spentMinor),
            morning: formatMoney(morningMinor),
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
          {t(monthStartDay === 1 ? 'home.hero.daysLeft' : 'home.hero.daysToPayday', { count: remainingDayCount })}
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
      {isExhausted && (
        <View className="border-t border-onPrimaryTrack pt-2">
          <Text variant="label" weight="regular" color="onPrimary">
            {getExhaustedMessage()}
          </Text>
        </View>
      )}
    </View>
  );
}
