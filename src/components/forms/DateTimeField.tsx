import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { useField, type FieldBinding } from './useField';

type DateTimeFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<DateTimeInputProps, 'value' | 'onChange' | 'error'>;

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: DateTimeFieldProps<Values, Output>): ReactNode {
  const { value = '', setValue, error } = useField<string, Values, Output>({ control, name });
  return <DateTimeInput value={value} onChange={setValue} error={error} {...inputProps} />;
}
