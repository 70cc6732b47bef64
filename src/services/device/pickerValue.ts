import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DatePickerMode, DatePickerProps } from '../datePicker';

// Native pickers exchange `Date` objects in the phone's time zone. Daylight saving can skip midnight, or an hour of
// the current day, so a date is represented by its noon and a time by a day without a transition.
const REFERENCE_TIME = '12:00';
const REFERENCE_DATE = '2025-01-15';

type PickerValues = Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>;

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function parsePickerValues({ mode, value, minimumDate, maximumDate }: PickerValues): PickerDates {
  if (mode === 'time') return { value: parseISO(`${REFERENCE_DATE}T${value}`) };
  return {
    value: parseISO(`${value}T${REFERENCE_TIME}`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

export function formatPickerValue(mode: DatePickerMode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
