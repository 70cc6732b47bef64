import type { SortGroupDetails } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit, joinClasses, Text } from '@/components';
import { useFormatter } from '@/i18n';

const MAX_BAR_HEIGHT = 58;
const MIN_BAR_HEIGHT = 4;

/** Shows how regularly a payee is paid. The last month is highlighted, and its amount gives the scale. */
export function PayeeMonthBars({
  months,
  currency,
}: {
  months: SortGroupDetails['months'];
  currency: string;
}): ReactNode {
  const { formatAmount, formatMonth } = useFormatter();
  const scaleMinor = Math.max(1, ...months.map(({ amountMinor }) => amountMinor));

  return (
    <FontScaleLimit maxScale={1.2}>
      <View className="flex-row items-end self-stretch px-3">
        {months.map(({ month, amountMinor }, index) => {
          const isLatest = index === months.length - 1;
          return (
            <View key={month} className="flex-1 items-center gap-1">
              {isLatest && (
                <View className="w-20 items-center">
                  <Text variant="micro" color="link" numberOfLines={1}>
                    {formatAmount(amountMinor, currency)}
                  </Text>
                </View>
              )}
              <View
                className={joinClasses('w-[30px] rounded-lg', isLatest ? 'bg-primary' : 'bg-primarySoft')}
                style={{ height: Math.max(MIN_BAR_HEIGHT, (amountMinor / scaleMinor) * MAX_BAR_HEIGHT) }}
              />
              <Text variant="micro" weight="regular" color="secondary" numberOfLines={1}>
                {formatMonth(month, 'short')}
              </Text>
            </View>
          );
        })}
      </View>
    </FontScaleLimit>
  );
}
