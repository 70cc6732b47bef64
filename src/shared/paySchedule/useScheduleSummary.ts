import { LAST_DAY_OF_MONTH, type PaySchedule } from '@safi/core/calendar';

import { useFormatter, useTranslation } from '@/i18n';
import { useFormatDayOfMonth } from '../useFormatDayOfMonth';

/** Returns, for example, "Monthly, on the 25th" or "Every 2 weeks, on Friday". */
export function useScheduleSummary(schedule: PaySchedule): string {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const formatDayOfMonth = useFormatDayOfMonth();
  const formatDay = (day: number): string =>
    day === LAST_DAY_OF_MONTH ? t('budgets.payPeriod.summary.lastDay') : formatDayOfMonth(day);

  switch (schedule.kind) {
    case 'monthly':
      return schedule.day === LAST_DAY_OF_MONTH
        ? t('budgets.payPeriod.summary.lastDayOfMonth')
        : t('budgets.payPeriod.summary.monthly', { day: formatDay(schedule.day) });
    case 'lastWorkingDay':
      return t('budgets.payPeriod.summary.lastWorkingDay');
    case 'twiceMonthly':
      return t('budgets.payPeriod.summary.twiceMonthly', {
        day: formatDay(schedule.day),
        secondDay: formatDay(schedule.secondDay),
      });
    case 'weekly':
      return t('budgets.payPeriod.summary.weekly', {
        interval: t('budgets.payPeriod.weeks', { count: schedule.weekCount }),
        weekday: formatWeekday(schedule.anchorDate),
      });
  }
}
