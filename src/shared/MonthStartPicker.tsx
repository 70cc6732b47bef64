import { getPeriod } from '@safi/core/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemRow, joinClasses, RowGroup, Text, Touchable, useMonthStartDayOptions } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { useWindowMetrics } from '@/theme';

/** In a narrower window, each of seven columns is under the minimum touch target. */
const MIN_SEVEN_COLUMN_WIDTH = 360;
const MAX_DAY_FONT_SCALE = 1.5;

interface MonthStartPickerProps {
  selectedDay: number;
  onSelect: (day: number) => void;
}

function DayGrid({ selectedDay, onSelect }: MonthStartPickerProps): ReactNode {
  const { t } = useTranslation();
  const options = useMonthStartDayOptions();
  const hasSevenColumns = useWindowMetrics().width >= MIN_SEVEN_COLUMN_WIDTH;
  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('onboarding.monthStart.title')}
      className="flex-row flex-wrap px-1 py-2.5"
    >
      {options.map(({ value: day, label }) => (
        <Touchable
          key={day}
          role="radio"
          aria-checked={day === selectedDay}
          accessibilityLabel={label}
          onPress={() => onSelect(day)}
          className={joinClasses('h-[52px] items-center justify-center', hasSevenColumns ? 'w-[14.28%]' : 'w-[16.66%]')}
        >
          <View
            className={joinClasses(
              'h-10 w-10 justify-center rounded-full',
              day === selectedDay ? 'bg-primary' : 'bg-card',
            )}
          >
            <Text
              variant="bodyStrong"
              align="center"
              color={day === selectedDay ? 'onPrimary' : 'foreground'}
              maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
            >
              {day}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** A grid of days under the period that the selected one gives. */
export function MonthStartPicker({ selectedDay, onSelect }: MonthStartPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { haptics } = useServices();
  const period = getPeriod(useToday(), selectedDay);

  function selectDay(day: number): void {
    haptics.playFeedback('selection');
    onSelect(day);
  }

  return (
    <RowGroup>
      <ItemRow
        icon={CalendarRange}
        tint="blue"
        title={formatDateRange(period)}
        subtitle={t('onboarding.monthStart.currentPeriod')}
      />
      <DayGrid selectedDay={selectedDay} onSelect={selectDay} />
    </RowGroup>
  );
}
