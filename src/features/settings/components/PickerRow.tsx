import { useState, type ReactNode } from 'react';

import { ItemRow, PickerSheet, type PickerOption } from '@/components';
import type { ItemRowProps } from '@/components/cards/ItemRow';
import { useFormatter } from '@/i18n';

interface PickerRowProps<Value extends string | number> extends Pick<ItemRowProps, 'title' | 'icon' | 'tint'> {
  options: readonly PickerOption<Value>[];
  value: Value;
  onSelect: (value: Value) => unknown;
  /** Shown under the title of the sheet. */
  hint?: string;
  /** Shown in the row, after the current choice. */
  note?: string;
  isReadOnly?: boolean;
}

/** A row that shows the current choice and opens a sheet to change it. */
export function PickerRow<Value extends string | number>({
  options,
  value,
  onSelect,
  hint,
  note,
  isReadOnly,
  ...rowProps
}: PickerRowProps<Value>): ReactNode {
  const { formatDetails } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ItemRow
        subtitle={formatDetails(options.find((option) => option.value === value)?.label, note)}
        hasChevron={!isReadOnly}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
        {...rowProps}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
        subtitle={hint}
        options={options}
        value={value}
        onSelect={onSelect}
      />
    </>
  );
}
