import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/Text';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactNode {
  return (
    <View className="min-h-5 min-w-6 justify-center rounded-full bg-primary px-1.5">
      <Text variant="caption" weight="bold" color="onPrimary" align="center">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
