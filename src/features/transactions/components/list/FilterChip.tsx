import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';

import { Chip, PickerSheet, type PickerOption } from '@/components';

interface FilterChipProps<Value extends string> {
  label: string;
  /** The label of the option that turns the filter off. */
  allLabel: string;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={valueLabel ?? label}
        accessibilityLabel={`${label}: ${valueLabel ?? allLabel}`}
        isSelected={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet<Value | ''>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[{ value: '', label: allLabel, icon: LayoutGrid }, ...options]}
        value={value ?? ''}
        onSelect={(selectedValue) => onChange(selectedValue === '' ? undefined : selectedValue)}
      />
    </>
  );
}
