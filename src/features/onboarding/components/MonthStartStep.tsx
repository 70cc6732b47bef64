import { getPeriod } from '@safi/core/calendar';
import { splitIntoChunks } from '@safi/core/lists';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button, joinClasses, ListCard, ListRow, Text, Touchable, useMonthStartDayOptions } from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';
import { useServices } from '../../../services/services';
import { useToday } from '../../../session';
import type { ProfileForm } from '../hooks/useOnboardingForms';
import { StepScreen } from './StepScreen';

const COLUMN_COUNT = 7;
const MAX_DAY_FONT_SCALE = 1.5;

function DayGrid({ selectedDay, onSelect }: { selectedDay: number; onSelect: (day: number) => void }): ReactNode {
  const { t } = useTranslation();
  const rows = splitIntoChunks(useMonthStartDayOptions(), COLUMN_COUNT);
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

export function MonthStartStep({ form, onNext }: { form: ProfileForm; onNext: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { haptics } = useServices();
  const monthStartDay = useWatch({ control: form.control, name: 'monthStartDay' });
  const period = getPeriod(useToday(), monthStartDay);

  function selectDay(day: number): void {
    haptics.playFeedback('selection');
    form.setValue('monthStartDay', day);
  }

  return (
    <StepScreen step="monthStart" footer={<Button label={t('common.actions.continue')} onPress={onNext} />}>
      <ListCard>
        <ListRow
          icon={CalendarRange}
          tint="blue"
          title={formatDateRange(period)}
          subtitle={t('onboarding.monthStart.currentPeriod')}
        />
        <DayGrid selectedDay={monthStartDay} onSelect={selectDay} />
      </ListCard>
      <Text variant="caption">{t('onboarding.monthStart.hint')}</Text>
    </StepScreen>
  );
}
