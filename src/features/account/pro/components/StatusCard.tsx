import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconCircle, Text } from '@/components';
import type { Tint } from '@/theme';

interface StatusCardProps {
  icon: LucideIcon;
  tint: Tint;
  title: string;
  message: string;
}

export function StatusCard({ icon, tint, title, message }: StatusCardProps): ReactNode {
  return (
    <View accessible role="alert" aria-live="polite" className="my-1.5">
      <Card className="items-center gap-1">
        <IconCircle icon={icon} tint={tint} />
        <Text variant="bodyStrong" align="center" className="mt-1">
          {title}
        </Text>
        <Text variant="callout" color="secondary" align="center">
          {message}
        </Text>
      </Card>
    </View>
  );
}
