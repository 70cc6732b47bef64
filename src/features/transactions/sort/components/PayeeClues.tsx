import type { SortGroupDetails } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

/** The habit and the bank's wording that remind the user who a payee is. */
export function PayeeClues({ details, currency }: { details: SortGroupDetails; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const { typicalMinor, dayPart = 'anyTime', descriptor, latestDate } = details;

  return (
    <View className="gap-1 self-stretch rounded-inset bg-background px-3 py-2.5">
      <Text variant="callout" color="secondary" align="center">
        {typicalMinor === undefined
          ? t('categories.sort.lastPaid', { date: formatDate(latestDate, 'full') })
          : t(`categories.sort.usually.${dayPart}`, { amount: formatAmount(typicalMinor, currency) })}
      </Text>
      {descriptor !== undefined && (
        <View className="flex-row flex-wrap items-center justify-center gap-x-1.5 gap-y-1">
          <Text variant="callout" color="secondary">
            {t('categories.sort.descriptor')}
          </Text>
          <View className="shrink rounded-md bg-primarySoft px-1.5 py-0.5">
            <Text variant="label" color="onPrimarySoft" align="center">
              {descriptor}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
