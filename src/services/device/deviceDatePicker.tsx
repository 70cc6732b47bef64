import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { createErrorReporter, reportError } from '@/diagnostics';
import type { DatePicker, DatePickerProps } from '../datePicker';
import { formatPickerValue, parsePickerValues } from './pickerValue';

export function IosInlinePicker(props: DatePickerProps): ReactElement {
  const { mode, language, colorScheme, accentColor, onChange } = props;
  return (
    <DateTimePicker
      {...parsePickerValues(props)}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={language}
      themeVariant={colorScheme}
      accentColor={accentColor}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
    />
  );
}

/** Uses the imperative API: the library's component resets the user's selection whenever a callback prop changes. */
export function AndroidDialogPicker(props: DatePickerProps): null {
  const { mode, onChange, onDismiss } = props;

  const handleClose = useEffectEvent((selectedDate?: Date) => {
    if (selectedDate) onChange(formatPickerValue(mode, selectedDate));
    onDismiss();
  });
  const getInitialDates = useEffectEvent(() => parsePickerValues(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode,
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(),
      onError: (error) => {
        reportError('openDatePicker', error);
        handleClose();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode).catch(createErrorReporter('dismissDatePicker'));
  }, [mode]);

  return null;
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidDialogPicker }
    : { presentation: 'inline', Picker: IosInlinePicker };
