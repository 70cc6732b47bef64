import { arc } from 'd3-shape';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type Tint } from '@/theme';
import { MIRRORED_STYLE } from '../icons/Icon';
import { joinClasses } from '../joinClasses';
import { useAnimatedNumber } from '../motion/useAnimatedNumber';
import { FontScaleLimit } from '../text/fontScale';
import { clampRatio } from './chartGeometry';
import { getProgressAccessibilityProps } from './ProgressBar';

const OUTER_RADIUS = 114;
const INNER_RADIUS = 98;
const COMPACT_SCALE = 0.55;
const RESERVED_OPACITY = 0.3;
const WIDTH = 244;
const HEIGHT = 190;
const MAX_FONT_SCALE = 1.15;
const SWEEP_ANGLE = (250 / 180) * Math.PI;

const generateArc = arc().cornerRadius((OUTER_RADIUS - INNER_RADIUS) / 2);

function getAngle(ratio: number): number {
  return (clampRatio(ratio) - 0.5) * SWEEP_ANGLE;
}

function buildArcPath(ratio: number): string {
  return (
    generateArc({
      innerRadius: INNER_RADIUS,
      outerRadius: OUTER_RADIUS,
      startAngle: getAngle(0),
      endAngle: getAngle(ratio),
    }) ?? ''
  );
}

interface ArcGaugeProps extends PropsWithChildren {
  /** From 0 to 1; other values are clamped. */
  ratio: number;
  /** The end of a lighter arc behind that of `ratio`. */
  reservedRatio?: number;
  isCompact?: boolean;
  tint?: Tint;
  accessibilityLabel: string;
}

/** `children` are centred inside the arc. */
export function ArcGauge({
  ratio,
  reservedRatio = 0,
  isCompact,
  tint = 'green',
  accessibilityLabel,
  children,
}: ArcGaugeProps): ReactNode {
  const { colors, tints, isRtl } = useTheme();
  const sweptRatio = useAnimatedNumber(clampRatio(ratio));
  const scale = isCompact ? COMPACT_SCALE : 1;

  return (
    <View className="self-center" style={{ width: WIDTH * scale, minHeight: HEIGHT * scale }}>
      <View
        className="absolute"
        style={isRtl && MIRRORED_STYLE}
        {...getProgressAccessibilityProps(ratio, accessibilityLabel)}
      >
        <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`${-WIDTH / 2} ${-WIDTH / 2} ${WIDTH} ${HEIGHT}`}>
          <Path d={buildArcPath(1)} fill={colors.track} />
          {reservedRatio > 0 && (
            <Path d={buildArcPath(reservedRatio)} fill={tints[tint].fill} opacity={RESERVED_OPACITY} />
          )}
          {sweptRatio > 0 && <Path d={buildArcPath(sweptRatio)} fill={tints[tint].fill} />}
        </Svg>
      </View>
      <View className={joinClasses('grow items-center justify-center', isCompact ? 'px-4 pt-8' : 'px-8 pt-16')}>
        <FontScaleLimit maxScale={MAX_FONT_SCALE}>{children}</FontScaleLimit>
      </View>
    </View>
  );
}
