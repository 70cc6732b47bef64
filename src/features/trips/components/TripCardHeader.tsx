import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components';

export function TripCardHeader({ name, details }: { name: string; details: string }): ReactNode {
  return (
    <View>
      <View className="flex-row items-start gap-3">
        <Text variant="heading" color="onPrimary" className="flex-1">
          {name}
        </Text>
        <Icon icon={Plane} size={24} color="onPrimary" />
      </View>
      <Text variant="caption" color="onPrimary">
        {details}
      </Text>
    </View>
  );
}
