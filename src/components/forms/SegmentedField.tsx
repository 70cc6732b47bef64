import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SegmentedControl, type SegmentedControlProps } from '../controls/SegmentedControl';
import type { PickerValue } from '../pickers/pickerOptions';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useField, type FieldBinding } from './useField';

type SegmentedFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<FieldFrameProps, 'error'> &
  Pick<SegmentedControlProps<PickerValue>, 'options'>;

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: SegmentedFieldProps<Values, Output>): ReactNode {
  const { value = '', setValue, error } = useField<PickerValue, Values, Output>({ control, name });
  return (
    <FieldFrame error={error} {...frameProps}>
      <SegmentedControl accessibilityLabel={frameProps.label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
