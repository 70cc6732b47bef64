import type { DatePicker, DatePickerProps } from '@/services/datePicker';
import { createFakeComponent } from './fakeComponent';

export interface FakeDatePicker extends DatePicker {
  /** Confirms `value`, `YYYY-MM-DD` or `HH:mm`, in the open dialog. */
  selectValue: (value: string) => void;
  dismissPicker: () => void;
}

export function createFakeDatePicker(): FakeDatePicker {
  const { Component, getMountedProps } = createFakeComponent<DatePickerProps>('datePicker.Picker');
  return {
    presentation: 'dialog',
    Picker: Component,
    selectValue: (value) => {
      const { onChange, onDismiss } = getMountedProps();
      onChange(value);
      onDismiss();
    },
    dismissPicker: () => getMountedProps().onDismiss(),
  };
}
