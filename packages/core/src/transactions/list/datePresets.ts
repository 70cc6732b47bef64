import { addDays, type DateRange, type LocalDate } from '@safi/core/calendar';
import { getPayMonth, getPayPeriod } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

export const DATE_PRESETS = ['thisMonth', 'lastMonth', 'last7Days', 'last3Months', 'thisYear', 'allTime'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** `thisMonth` and `lastMonth` are pay periods. Returns undefined for `allTime`. */
export function getPresetRange(preset: DatePreset, today: LocalDate, data: AccountData): DateRange | undefined {
  const year = today.slice(0, 4);
  switch (preset) {
    case 'thisMonth':
      return getPayPeriod(data, today);
    case 'lastMonth':
      return getPayPeriod(data, today, -1);
    case 'last7Days':
      return { startDate: addDays(today, -6), endDate: today };
    case 'last3Months':
      return { startDate: getPayMonth(data, today, -2).startDate, endDate: getPayMonth(data, today).endDate };
    case 'thisYear':
      return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
    case 'allTime':
      return undefined;
  }
}
