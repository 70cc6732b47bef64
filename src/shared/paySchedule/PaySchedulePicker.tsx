import { CALENDAR_MONTHS, LAST_DAY_OF_MONTH, type DateRange, type PaySchedule } from '@safi/core/calendar';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ItemRow, RowGroup, SegmentedControl, SwitchRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { MonthlyFields, TwiceMonthlyFields, WeeklyFields } from './PaydayFields';

const FREQUENCIES = ['monthly', 'twiceMonthly', 'weekly'] as const;
type Frequency = (typeof FREQUENCIES)[number];

interface PaySchedulePickerProps {
  schedule: PaySchedule;
  /** The current period that `schedule` gives. */
  period: DateRange;
  periodCaption?: string;
  /** Its weekend decides the last working day. */
  country: string;
  onChange: (schedule: PaySchedule) => void;
}

export function PaySchedulePicker({
  schedule,
  period,
  periodCaption,
  country,
  onChange,
}: PaySchedulePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { haptics } = useServices();
  const today = useToday();
  const frequency = schedule.kind === 'lastWorkingDay' ? 'monthly' : schedule.kind;
  // A look at another frequency must not lose the payday that was chosen for this one.
  const [draftByFrequency, setDraftByFrequency] = useState<Record<Frequency, PaySchedule>>({
    monthly: CALENDAR_MONTHS,
    twiceMonthly: { kind: 'twiceMonthly', day: 15, secondDay: LAST_DAY_OF_MONTH },
    weekly: { kind: 'weekly', weekCount: 1, anchorDate: today },
  });

  function changePayday(nextSchedule: PaySchedule): void {
    haptics.playFeedback('selection');
    onChange({ ...nextSchedule, followsSalary: schedule.followsSalary });
  }

  function changeFrequency(nextFrequency: Frequency): void {
    const drafts = { ...draftByFrequency, [frequency]: schedule };
    setDraftByFrequency(drafts);
    changePayday(drafts[nextFrequency]);
  }

  function renderFields(): ReactNode {
    if (schedule.kind === 'weekly') return <WeeklyFields schedule={schedule} onChange={changePayday} />;
    if (schedule.kind === 'twiceMonthly') return <TwiceMonthlyFields schedule={schedule} onChange={changePayday} />;
    return <MonthlyFields schedule={schedule} country={country} onChange={changePayday} />;
  }

  return (
    <>
      <SegmentedControl
        options={FREQUENCIES.map((value) => ({ value, label: t(`budgets.payPeriod.frequencies.${value}`) }))}
        value={frequency}
        accessibilityLabel={t('budgets.payPeriod.frequency')}
        onChange={changeFrequency}
      />
      <RowGroup>
        <ItemRow
          icon={CalendarRange}
          tint="blue"
          title={formatDateRange(period)}
          subtitle={periodCaption ?? t('budgets.payPeriod.current')}
        />
        <View className="gap-1.5 px-3.5 py-2.5">{renderFields()}</View>
        <SwitchRow
          icon={Banknote}
          tint="green"
          title={t('budgets.payPeriod.followSalary')}
          subtitle={t('budgets.payPeriod.followSalaryHint')}
          value={schedule.followsSalary === true}
          onChange={(followsSalary) => onChange({ ...schedule, followsSalary })}
        />
      </RowGroup>
    </>
  );
}
