import {
  addDays,
  getDayOfMonth,
  getScheduledPeriod,
  LAST_DAY_OF_MONTH,
  MIN_PAYDAY_GAP,
  PAY_WEEK_COUNTS,
  type PaySchedule,
} from '@safi/core/calendar';
import { getWeekendDays } from '@safi/core/reference';
import type { ReactNode } from 'react';

import { Chip, ChipRow, SelectInput, Text, useMonthStartDayOptions } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { DayGrid } from './DayGrid';

interface FieldsProps<Kind extends PaySchedule['kind']> {
  schedule: Extract<PaySchedule, { kind: Kind }>;
  onChange: (schedule: PaySchedule) => void;
}

export function MonthlyFields({
  schedule,
  country,
  onChange,
}: FieldsProps<'monthly' | 'lastWorkingDay'> & { country: string }): ReactNode {
  const { t } = useTranslation();
  const options = useMonthStartDayOptions().map(({ value, label }) => ({ value, label, day: value }));
  const selectedDay = schedule.kind === 'monthly' ? schedule.day : undefined;
  const selectDay = (day: number): void => onChange({ kind: 'monthly', day });
  return (
    <>
      <DayGrid
        options={options}
        selectedValue={selectedDay}
        accessibilityLabel={t('budgets.payPeriod.payday')}
        onSelect={selectDay}
      />
      <ChipRow>
        <Chip
          label={t('budgets.payPeriod.lastDay')}
          isSelected={selectedDay === LAST_DAY_OF_MONTH}
          onPress={() => selectDay(LAST_DAY_OF_MONTH)}
        />
        <Chip
          label={t('budgets.payPeriod.lastWorkingDay')}
          isSelected={schedule.kind === 'lastWorkingDay'}
          onPress={() => onChange({ kind: 'lastWorkingDay', weekendDays: getWeekendDays(country) })}
        />
      </ChipRow>
    </>
  );
}

export function TwiceMonthlyFields({ schedule, onChange }: FieldsProps<'twiceMonthly'>): ReactNode {
  const { t } = useTranslation();
  const options = [
    ...useMonthStartDayOptions().map(({ value, label }) => ({ value, label })),
    { value: LAST_DAY_OF_MONTH, label: t('budgets.payPeriod.lastDay') },
  ];
  const listLaterOptions = (day: number): typeof options =>
    options.filter(({ value }) => value >= day + MIN_PAYDAY_GAP);

  function selectFirstDay(day: number): void {
    const secondDay = listLaterOptions(day).find(({ value }) => value >= schedule.secondDay)?.value;
    onChange({ ...schedule, day, secondDay: secondDay ?? LAST_DAY_OF_MONTH });
  }

  return (
    <>
      <SelectInput
        label={t('budgets.payPeriod.firstPayday')}
        options={options.filter(({ value }) => listLaterOptions(value).length > 0)}
        value={schedule.day}
        onChange={selectFirstDay}
      />
      <SelectInput
        label={t('budgets.payPeriod.secondPayday')}
        options={listLaterOptions(schedule.day)}
        value={schedule.secondDay}
        onChange={(secondDay) => onChange({ ...schedule, secondDay })}
      />
    </>
  );
}

export function WeeklyFields({ schedule, onChange }: FieldsProps<'weekly'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatter();
  const today = useToday();
  const nextPayday = addDays(getScheduledPeriod(schedule, today).endDate, 1);
  const options = Array.from({ length: schedule.weekCount * 7 }, (_, index) => {
    const date = addDays(today, index + 1);
    return {
      value: date,
      day: getDayOfMonth(date),
      label: formatDate(date, 'full'),
      caption: formatWeekday(date, 'short'),
    };
  });
  return (
    <>
      <ChipRow>
        {PAY_WEEK_COUNTS.map((weekCount) => (
          <Chip
            key={weekCount}
            label={t('budgets.payPeriod.weekCount', { count: weekCount })}
            isSelected={weekCount === schedule.weekCount}
            onPress={() => onChange({ ...schedule, weekCount, anchorDate: nextPayday })}
          />
        ))}
      </ChipRow>
      <Text variant="label">{t('budgets.payPeriod.nextPayday')}</Text>
      <DayGrid
        options={options}
        selectedValue={nextPayday}
        accessibilityLabel={t('budgets.payPeriod.nextPayday')}
        onSelect={(anchorDate) => onChange({ ...schedule, anchorDate })}
      />
    </>
  );
}
