import { getLocalDate, type LocalDate } from '@safi/core/calendar';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useFormatter, useTimeZone, useTranslation } from '@/i18n';
import type { DatePickerProps } from '@/services/datePicker';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme';
import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface DateTimeInputProps
  extends FieldFrameProps, Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'onChange'> {
  /** `YYYY-MM-DD` or `HH:mm`; the empty string when nothing is chosen. */
  value: string;
  placeholder?: string;
}

function clampDate(date: LocalDate, minimumDate = date, maximumDate = date): LocalDate {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

/** Opens the phone's own picker. On iOS it appears under the field, so give the field the full width. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder,
  ...frameProps
}: DateTimeInputProps): ReactNode {
  const { datePicker, clock } = useServices();
  const { language } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { formatDay, formatTime } = useFormatter();
  const timeZone = useTimeZone();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value && mode === 'date' ? formatDay(value) : value;

  function getPickerValue(): string {
    if (value) return value;
    if (mode === 'time') return formatTime(clock.getNow());
    return clampDate(getLocalDate(clock.getNow(), timeZone), minimumDate, maximumDate);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    // An inline picker reports no change for the value that it already shows.
    if (!isOpen && !value && datePicker.presentation === 'inline') onChange(getPickerValue());
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    onChange('');
  }

  return (
    <FieldFrame {...frameProps}>
      <FieldButton
        label={frameProps.label}
        valueLabel={valueLabel || undefined}
        placeholder={placeholder}
        icon={mode === 'date' ? Calendar : Clock}
        isOpen={isOpen}
        isRow={frameProps.isRow}
        hasError={frameProps.error !== undefined}
        onPress={togglePicker}
        onClear={frameProps.isOptional ? clearValue : undefined}
      />
      {isOpen && (
        <datePicker.Picker
          mode={mode}
          value={getPickerValue()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          language={language}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
