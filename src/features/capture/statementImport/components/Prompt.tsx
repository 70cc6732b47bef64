import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';

export function Prompt({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="gap-1 px-0.5 pb-1 pt-3">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="callout" color="secondary">
        {message}
      </Text>
    </View>
  );
}
