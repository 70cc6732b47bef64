import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { RADII, useTheme, type Tint } from '@/theme';
import { MIRRORED_STYLE } from '../icons/Icon';
import { IconCircle } from '../icons/IconCircle';
import { ILLUSTRATION_HEIGHT, ILLUSTRATION_SCENES, ILLUSTRATION_WIDTH, type ShapeRole } from './illustrationScenes';

export interface IllustrationProps {
  icon: LucideIcon;
  tint?: Tint;
  scene?: keyof typeof ILLUSTRATION_SCENES;
}

export function Illustration({ icon, tint = 'blue', scene = 'list' }: IllustrationProps): ReactNode {
  const { colors, tints, isRtl } = useTheme();
  const fills: Record<ShapeRole, string> = {
    backing: colors.background,
    surface: colors.card,
    line: colors.track,
    accent: tints[tint].fill,
  };

  return (
    <View aria-hidden className="self-center">
      <View style={isRtl && MIRRORED_STYLE}>
        <Svg width={ILLUSTRATION_WIDTH} height={ILLUSTRATION_HEIGHT}>
          <Circle cx={ILLUSTRATION_WIDTH / 2} cy={ILLUSTRATION_HEIGHT / 2} r={78} fill={colors.tonal} />
          {ILLUSTRATION_SCENES[scene].map(([role, x, y, width, height], index) => (
            <Rect
              key={index}
              x={x}
              y={y}
              width={width}
              height={height}
              rx={Math.min(RADII.field, width / 2, height / 2)}
              fill={fills[role]}
              stroke={role === 'surface' || role === 'backing' ? colors.track : undefined}
            />
          ))}
        </Svg>
      </View>
      <View className="absolute start-3.5 top-[67px]">
        <IconCircle icon={icon} tint={tint} />
      </View>
    </View>
  );
}
