import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { PickerValue } from '../pickers/pickerOptions';
import { SelectInput, type SelectInputProps } from './SelectInput';
import { useField, type FieldBinding } from './useField';

interface SelectFieldProps<Value extends PickerValue, Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, Omit<SelectInputProps<Value>, 'value' | 'onChange' | 'onClear' | 'error'> {
  /** Runs after the form has taken the value, to update dependent fields. */
  onSelect?: (value: Value) => void;
}

/** With `isOptional`, the user can clear the value to the empty string. */
export function SelectField<Value extends PickerValue, Values extends FieldValues, Output>({
  control,
  name,
  onSelect,
  ...inputProps
}: SelectFieldProps<Value, Values, Output>): ReactNode {
  const { value, setValue, error } = useField<Value | '', Values, Output>({ control, name });

  function selectValue(nextValue: Value): void {
    setValue(nextValue);
    onSelect?.(nextValue);
  }

  return (
    <SelectInput
      value={value === '' ? undefined : value}
      onChange={selectValue}
      onClear={inputProps.isOptional ? () => setValue('') : undefined}
      error={error}
      {...inputProps}
    />
  );
}
