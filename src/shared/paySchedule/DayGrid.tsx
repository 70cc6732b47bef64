import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FontScaleLimit, joinClasses, Text, Touchable } from '@/components';
import { useWindowMetrics } from '@/theme';

/** In a narrower window, each of seven columns is under the minimum touch target. */
const MIN_SEVEN_COLUMN_WIDTH = 360;
const MAX_DAY_FONT_SCALE = 1.5;

interface DayGridProps<Value> {
  /** `caption` is the weekday, which seven columns need only in their first row. */
  options: readonly { value: Value; day: number; label: string; caption?: string }[];
  selectedValue: Value | undefined;
  accessibilityLabel: string;
  onSelect: (value: Value) => void;
}

export function DayGrid<Value extends string | number>({
  options,
  selectedValue,
  accessibilityLabel,
  onSelect,
}: DayGridProps<Value>): ReactNode {
  const hasSevenColumns = useWindowMetrics().width >= MIN_SEVEN_COLUMN_WIDTH;
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} className="-mx-2.5 flex-row flex-wrap">
      <FontScaleLimit maxScale={MAX_DAY_FONT_SCALE}>
        {options.map(({ value, day, label, caption }, index) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            accessibilityLabel={label}
            onPress={() => onSelect(value)}
            className={joinClasses(
              'min-h-11 items-center justify-center py-0.5',
              hasSevenColumns ? 'w-[14.28%]' : 'w-[16.66%]',
            )}
          >
            {caption !== undefined && (index < 7 || !hasSevenColumns) && (
              <Text variant="caption" align="center" numberOfLines={1}>
                {caption}
              </Text>
            )}
            <View
              className={joinClasses(
                'h-10 w-10 justify-center rounded-full',
                value === selectedValue ? 'bg-primary' : 'bg-card',
              )}
            >
              <Text variant="bodyStrong" align="center" color={value === selectedValue ? 'onPrimary' : 'foreground'}>
                {day}
              </Text>
            </View>
          </Touchable>
        ))}
      </FontScaleLimit>
    </View>
  );
}
