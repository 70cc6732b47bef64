import { addDays, getPeriod, shiftPeriod, type DateRange, type LocalDate } from '@safi/core/calendar';

export const DATE_PRESETS = ['thisMonth', 'lastMonth', 'last7Days', 'last3Months', 'thisYear', 'allTime'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** Months are budget periods. Returns undefined for `allTime`. */
export function getPresetRange(preset: DatePreset, today: LocalDate, monthStartDay: number): DateRange | undefined {
  const period = getPeriod(today, monthStartDay);
  const year = today.slice(0, 4);
  switch (preset) {
    case 'thisMonth':
      return period;
    case 'lastMonth':
      return shiftPeriod(period, -1);
    case 'last7Days':
      return { startDate: addDays(today, -6), endDate: today };
    case 'last3Months':
      return { startDate: shiftPeriod(period, -2).startDate, endDate: period.endDate };
    case 'thisYear':
      return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
    case 'allTime':
      return undefined;
  }
}
