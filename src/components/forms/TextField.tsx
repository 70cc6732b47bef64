import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { useField, type FieldBinding } from './useField';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldBinding<Values, Output>,
    Omit<FieldFrameProps, 'error' | 'isRow'>,
    Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'accessibilityLabel' | 'hasError' | 'ref'> {}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  labelAction,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { value = '', setValue, error, onBlur, registerInput } = useField<string, Values, Output>({ control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isOptional={isOptional}
      labelAction={labelAction}
      className={className}
    >
      <Input
        ref={registerInput}
        accessibilityLabel={label}
        value={value}
        onChangeText={setValue}
        onBlur={onBlur}
        hasError={error !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}
