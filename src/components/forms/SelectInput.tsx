import { useState, type ReactNode } from 'react';

import { IconCircle } from '../icons/IconCircle';
import type { PickerOption, PickerValue } from '../pickers/pickerOptions';
import { PickerSheet } from '../pickers/PickerSheet';
import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface SelectInputProps<Value extends PickerValue> extends FieldFrameProps {
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  onClear?: () => void;
  placeholder?: string;
  isDisabled?: boolean;
}

export function SelectInput<Value extends PickerValue>({
  options,
  value,
  onChange,
  onClear,
  placeholder,
  isDisabled,
  ...frameProps
}: SelectInputProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <FieldFrame {...frameProps}>
      <FieldButton
        label={frameProps.label}
        valueLabel={selectedOption?.label}
        placeholder={placeholder}
        leading={
          selectedOption?.icon && <IconCircle icon={selectedOption.icon} tint={selectedOption.tint} size="small" />
        }
        isOpen={isOpen}
        isRow={frameProps.isRow}
        hasError={frameProps.error !== undefined}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={frameProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </FieldFrame>
  );
}
