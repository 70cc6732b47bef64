import { getPeriod } from '@safi/core/calendar';
import { splitIntoChunks } from '@safi/core/lists';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  joinClasses,
  ListCard,
  ListRow,
  Text,
  Touchable,
  useIsStacked,
  useMonthStartDayOptions,
} from '../../components';
import { useFormatter, useTranslation } from '../../i18n';
import { useServices } from '../../services/services';
import { useToday } from '../../session';

/** In a narrower window, each of seven columns is under the minimum touch target. */
const MIN_SEVEN_COLUMN_WIDTH = 360;
const MAX_DAY_FONT_SCALE = 1.5;

interface MonthStartPickerProps {
  selectedDay: number;
  onSelect: (day: number) => void;
}

function DayGrid({ selectedDay, onSelect }: MonthStartPickerProps): ReactNode {
  const { t } = useTranslation();
  const columnCount = useIsStacked(MIN_SEVEN_COLUMN_WIDTH) ? 4 : 7;
  const rows = splitIntoChunks(useMonthStartDayOptions(), columnCount);
  return (
    <View role="radiogroup" accessibilityLabel={t('onboarding.monthStart.title')} className="px-1 py-2.5">
      {rows.map((options, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {options.map(({ value: day, label }) => (
            <Touchable
              key={day}
              role="radio"
              aria-checked={day === selectedDay}
              accessibilityLabel={label}
              onPress={() => onSelect(day)}
              className="h-[52px] flex-1 items-center justify-center"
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
    <ListCard>
      <ListRow
        icon={CalendarRange}
        tint="blue"
        title={formatDateRange(period)}
        subtitle={t('onboarding.monthStart.currentPeriod')}
      />
      <DayGrid selectedDay={selectedDay} onSelect={selectDay} />
    </ListCard>
  );
}
