import type { LocalDate } from '@safi/core/calendar';
import type { Language } from '@safi/core/records';
import type { ComponentType } from 'react';

export type DatePickerMode = 'date' | 'time';

export interface DatePickerProps {
  mode: DatePickerMode;
  /** `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. `onChange` receives the same format. */
  value: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  language: Language;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: string) => void;
  /** A dialog calls this when it closes, with or without a change. An inline picker never does. */
  onDismiss: () => void;
}

export interface DatePicker {
  /** `inline` draws where it is mounted and needs no modal. `dialog` draws nothing and opens on mount. */
  presentation: 'inline' | 'dialog';
  /** Mount it only while the picker is open. */
  Picker: ComponentType<DatePickerProps>;
}
