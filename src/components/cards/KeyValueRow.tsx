import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsStacked } from '../layout/useIsStacked';
import { Text } from '../text/Text';

interface KeyValueRowProps {
  label: string;
  /** A string, or an element such as `AmountText`. */
  value: ReactNode;
  /** Emphasizes the result line of a breakdown. */
  isTotal?: boolean;
}

export function KeyValueRow({ label, value, isTotal }: KeyValueRowProps): ReactNode {
  const isStacked = useIsStacked();
  const variant = isTotal ? 'bodyStrong' : 'callout';
  return (
    <View
      accessible
      className={isStacked ? 'items-start py-1.5' : 'flex-row items-center justify-between gap-4 py-0.5'}
    >
      <Text variant={variant} color={isTotal ? 'foreground' : 'secondary'} className="shrink">
        {label}
      </Text>
      <View className={isStacked ? 'max-w-full' : 'max-w-[65%]'}>
        {typeof value === 'string' || typeof value === 'number' ? (
          <Text variant={variant} align={isStacked ? 'start' : 'end'}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}
