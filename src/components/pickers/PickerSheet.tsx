import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { ItemRow } from '../cards/ItemRow';
import { RowGroup, RowGroupItem } from '../cards/RowGroup';
import { SearchInput } from '../forms/SearchInput';
import { Icon } from '../icons/Icon';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { NoResultsState } from '../states/presetStates';
import { createOptionSearch, type PickerOption, type PickerValue } from './pickerOptions';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

interface SearchableListProps<Value extends PickerValue> {
  options: readonly PickerOption<Value>[];
  renderOption: (option: PickerOption<Value>) => ReactNode;
}

function SearchableList<Value extends PickerValue>({ options, renderOption }: SearchableListProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(() => createOptionSearch(options), [options]);
  const matches = searchOptions(query);
  return (
    <>
      <SearchInput value={query} onChangeText={setQuery} />
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        initialNumToRender={20}
        windowSize={5}
        ListEmptyComponent={<NoResultsState />}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderOption(item)}
          </RowGroupItem>
        )}
      />
    </>
  );
}

interface PickerSheetProps<Value extends PickerValue> extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle' | 'footer'
> {
  options: readonly PickerOption<Value>[];
  value?: Value;
  /** Runs after `onClose`. */
  onSelect: (value: Value) => unknown;
}

/** A single-choice sheet. A long list gets a search box and is virtualized. */
export function PickerSheet<Value extends PickerValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: PickerSheetProps<Value>): ReactNode {
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;

  const renderOption = (option: PickerOption<Value>): ReactNode => (
    <ItemRow
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      tint={option.tint}
      accessory={option.value === value && <Icon icon={Check} color="link" strokeWidth={2.4} />}
      onPress={() => {
        sheetProps.onClose();
        return onSelect(option.value);
      }}
    />
  );

  return (
    <Sheet isScrollable={!isSearchable} {...sheetProps}>
      {isSearchable ? (
        <SearchableList options={options} renderOption={renderOption} />
      ) : (
        <RowGroup>{options.map(renderOption)}</RowGroup>
      )}
    </Sheet>
  );
}
