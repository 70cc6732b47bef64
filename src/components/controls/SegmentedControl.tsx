import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/services';
import { joinClasses } from '../joinClasses';
import { useIsStacked } from '../layout/useIsStacked';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
  accessibilityLabel: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactNode {
  const { haptics } = useServices();
  const isStacked = useIsStacked();
  const hasTwoColumns = isStacked && options.length === 4;

  function selectValue(nextValue: Value): unknown {
    haptics.playFeedback('selection');
    return onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className={joinClasses('flex-row rounded-sheet bg-tonal px-1', isStacked && 'flex-wrap')}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            className={joinClasses('min-h-11 shrink grow py-1', hasTwoColumns ? 'min-w-[49%]' : 'min-w-11')}
          >
            <View className={joinClasses('grow justify-center rounded-hero px-2.5 py-1', isSelected && 'bg-inverse')}>
              <Text variant="label" align="center" color={isSelected ? 'onInverse' : 'foreground'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
