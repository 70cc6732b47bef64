import { arc, lineRadial } from 'd3-shape';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type Tint } from '@/theme';
import { MIRRORED_STYLE } from '../icons/Icon';
import { useAnimatedNumber } from '../motion/useAnimatedNumber';
import { FontScaleLimit } from '../text/fontScale';
import { clampRatio } from './chartGeometry';
import { getProgressAccessibilityProps } from './ProgressBar';

const OUTER_RADIUS = 114;
const INNER_RADIUS = 98;
const PACE_MARK_OVERHANG = 5;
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

function buildPaceMarkPath(ratio: number): string {
  const radii = [INNER_RADIUS - PACE_MARK_OVERHANG, OUTER_RADIUS + PACE_MARK_OVERHANG];
  return lineRadial()(radii.map((radius) => [getAngle(ratio), radius])) ?? '';
}

interface ArcGaugeProps extends PropsWithChildren {
  /** From 0 to 1; other values are clamped. */
  ratio: number;
  /** Where the arc would be at an even pace. */
  paceRatio?: number;
  tint?: Tint;
  accessibilityLabel: string;
}

/** `children` are centred inside the arc. */
export function ArcGauge({ ratio, paceRatio, tint = 'green', accessibilityLabel, children }: ArcGaugeProps): ReactNode {
  const { colors, tints, isRtl } = useTheme();
  const sweptRatio = useAnimatedNumber(clampRatio(ratio));

  return (
    <View className="self-center" style={{ width: WIDTH, minHeight: HEIGHT }}>
      <View
        className="absolute"
        style={isRtl && MIRRORED_STYLE}
        {...getProgressAccessibilityProps(ratio, accessibilityLabel)}
      >
        <Svg width={WIDTH} height={HEIGHT} viewBox={`${-WIDTH / 2} ${-WIDTH / 2} ${WIDTH} ${HEIGHT}`}>
          <Path d={buildArcPath(1)} fill={colors.track} />
          {sweptRatio > 0 && <Path d={buildArcPath(sweptRatio)} fill={tints[tint].fill} />}
          {paceRatio !== undefined && (
            <Path d={buildPaceMarkPath(paceRatio)} stroke={colors.foreground} strokeWidth={3} strokeLinecap="round" />
          )}
        </Svg>
      </View>
      <View className="grow items-center justify-center px-8 pt-16">
        <FontScaleLimit maxScale={MAX_FONT_SCALE}>{children}</FontScaleLimit>
      </View>
    </View>
  );
}
