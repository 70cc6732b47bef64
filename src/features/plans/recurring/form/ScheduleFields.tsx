import { addDays } from '@safi/core/calendar';
import { listNextDueDates, resolveAnchorDay, type RuleInput } from '@safi/core/plans';
import { frequencySchema, MAX_RULE_INTERVAL } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { DateTimeField, SegmentedField, SelectField } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import type { RuleForm } from './ruleForm';

const PREVIEW_DATE_COUNT = 3;
const INTERVALS = Array.from({ length: MAX_RULE_INTERVAL }, (_, index) => index + 1);

export function ScheduleFields({ form: { control }, initial }: { form: RuleForm; initial?: RuleInput }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails } = useFormatter();
  const today = useToday();
  const [frequency, interval, nextDate] = useWatch({ control, name: ['frequency', 'interval', 'nextDate'] });

  function formatLaterDates(): string {
    const schedule = {
      frequency,
      interval,
      startDate: nextDate,
      anchorDay: resolveAnchorDay(nextDate, initial?.anchorDay),
    };
    const dates = listNextDueDates(schedule, addDays(nextDate, 1), PREVIEW_DATE_COUNT);
    return t('recurring.form.laterDates', { dates: formatDetails(...dates.map((date) => formatDate(date, 'short'))) });
  }

  return (
    <>
      <DateTimeField
        control={control}
        name="nextDate"
        mode="date"
        label={t('recurring.form.nextDate')}
        hint={nextDate === '' ? undefined : formatLaterDates()}
        minimumDate={today}
      />
      <SegmentedField
        control={control}
        name="frequency"
        label={t('recurring.form.frequency')}
        options={frequencySchema.options.map((value) => ({ value, label: t(`recurring.form.frequencies.${value}`) }))}
      />
      <SelectField
        control={control}
        name="interval"
        label={t('recurring.form.interval')}
        options={INTERVALS.map((count) => ({ value: count, label: t(`recurring.every.${frequency}`, { count }) }))}
      />
    </>
  );
}
