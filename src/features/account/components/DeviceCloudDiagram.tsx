import type { LucideIcon } from 'lucide-react-native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/components';
import { useTheme, type Tint } from '@/theme';

const DOT_OPACITIES = [0.2, 0.35, 0.5, 0.65, 0.8, 1];

/** The phone, joined by a dotted line to the cloud `icon`. */
export function DeviceCloudDiagram({ icon, tint }: { icon: LucideIcon; tint: Tint }): ReactNode {
  const { tints } = useTheme();
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-2">
      <IconCircle icon={Smartphone} size="large" />
      {DOT_OPACITIES.map((opacity) => (
        <View
          key={opacity}
          className="h-1.5 w-1.5 rounded-full"
          style={{ opacity, backgroundColor: tints[tint].fill }}
        />
      ))}
      <IconCircle icon={icon} tint={tint} size="large" />
    </View>
  );
}
