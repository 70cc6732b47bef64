import { splitIntoChunks } from '@safi/core/primitives';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, joinClasses, Text } from '@/components';
import { useTranslation } from '@/i18n';

const MAX_COLUMN_COUNT = 10;
const MAX_FONT_SCALE = 1.2;
const MARKER_STYLES = {
  next: { className: 'bg-primary', color: 'onPrimary' },
  payout: { className: 'bg-warningSoft', color: 'warning' },
  paid: { className: 'bg-incomeSoft', color: 'income' },
  upcoming: { className: 'bg-tonal', color: 'secondary' },
} as const;

/** Months are numbered from 1. */
interface CircleTimelineProps {
  memberCount: number;
  payoutMonth: number;
  paidMonths: readonly number[];
  nextMonth?: number;
}

export function CircleTimeline({ memberCount, payoutMonth, paidMonths, nextMonth }: CircleTimelineProps): ReactNode {
  const { t } = useTranslation();

  function getMarkerState(monthNumber: number): keyof typeof MARKER_STYLES {
    if (monthNumber === nextMonth) return 'next';
    if (monthNumber === payoutMonth) return 'payout';
    return paidMonths.includes(monthNumber) ? 'paid' : 'upcoming';
  }

  function renderMarker(monthNumber: number): ReactNode {
    const state = getMarkerState(monthNumber);
    const { className, color } = MARKER_STYLES[state];
    const icon = monthNumber === payoutMonth ? Gift : state === 'paid' && Check;
    return (
      <View key={monthNumber} className="p-0.5" style={{ width: `${100 / MAX_COLUMN_COUNT}%` }}>
        <View className={joinClasses('aspect-square items-center justify-center rounded-full', className)}>
          {icon ? (
            <Icon icon={icon} size={14} color={color} />
          ) : (
            <Text variant="caption" weight="bold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {monthNumber}
            </Text>
          )}
        </View>
      </View>
    );
  }

  const monthNumbers = Array.from({ length: memberCount }, (_, index) => index + 1);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('circles.timeline', { paidCount: paidMonths.length, memberCount, payoutMonth })}
      className="-mx-0.5"
    >
      {splitIntoChunks(monthNumbers, MAX_COLUMN_COUNT).map((row) => (
        <View key={row[0]} className="flex-row">
          {row.map(renderMarker)}
        </View>
      ))}
    </View>
  );
}
