import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';
import { Text } from '../text/Text';
import { ChartAnnotation, ChartFrame, MAX_CHART_FONT_SCALE, type ChartDatum } from './ChartFrame';
import { createValueScale, listAxisTicks, type Point } from './chartGeometry';
import { ChartAxis } from './ChartLabels';

const HEIGHT = 168;
const INSET = 7;
const LABEL_HEIGHT = 24;
/** Leaves room for the marker's label. */
const PLOT_BOTTOM = HEIGHT - LABEL_HEIGHT - INSET;

interface BalanceChartProps {
  /** `step` is the part of the change to `value` that is drawn as a vertical line. */
  points: readonly (ChartDatum & { value: number; step: number })[];
  marker: { index: number; label: string };
  /** The smallest distance between two lines of the scale. */
  minTickStep: number;
  formatTick: (value: number) => string;
  accessibilityLabel: string;
}

/** Returns `[index, value]` pairs. A rise starts at the previous point, so the line never falls below the lowest one. */
function listVertices(points: BalanceChartProps['points']): Point[] {
  return points.flatMap(({ value, step }, index): Point[] => {
    const previous = points[index - 1];
    const corner: Point = previous && step > 0 ? [index - 1, previous.value + step] : [index, value - step];
    return [corner, [index, value]];
  });
}

/** A balance over time with a scale and one marked point. The area below 0 is tinted. */
export function BalanceChart({
  points,
  marker,
  minTickStep,
  formatTick,
  accessibilityLabel,
}: BalanceChartProps): ReactNode {
  const { colors } = useTheme();
  const vertices = listVertices(points);
  const ticks = listAxisTicks(
    vertices.map(([, value]) => value),
    minTickStep,
  );
  const getY = createValueScale(ticks, LABEL_HEIGHT / 2, PLOT_BOTTOM);
  const getPosition = (index: number): number => index / Math.max(1, points.length - 1);
  const markerValue = points[marker.index]?.value ?? 0;

  function renderShapes(width: number, selectedIndex: number): ReactNode {
    const getX = (index: number): number => INSET + getPosition(index) * (width - 2 * INSET);
    const coordinates = vertices.map(([index, value]): Point => [getX(index), getY(value)]);
    return (
      <>
        {markerValue < 0 && (
          <Rect x={0} y={getY(0)} width={width} height={PLOT_BOTTOM - getY(0)} fill={colors.dangerSoft} opacity={0.6} />
        )}
        {ticks.map((tick) => (
          <Line
            key={tick}
            x1={0}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={tick === 0 ? colors.outline : colors.border}
          />
        ))}
        <Path
          d={line()(coordinates) ?? ''}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {selectedIndex >= 0 && (
          <Line x1={getX(selectedIndex)} x2={getX(selectedIndex)} y1={0} y2={PLOT_BOTTOM} stroke={colors.outline} />
        )}
        <Circle
          cx={getX(marker.index)}
          cy={getY(markerValue)}
          r={5.5}
          fill={markerValue < 0 ? colors.danger : colors.primary}
          stroke={colors.background}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <ChartFrame
          data={points}
          positions={points.map((_, index) => getPosition(index))}
          height={HEIGHT}
          accessibilityLabel={accessibilityLabel}
          renderShapes={renderShapes}
        >
          <ChartAnnotation position={getPosition(marker.index)} top={getY(markerValue) + INSET}>
            <Text variant="caption" weight="semibold" color="foreground" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
              {marker.label}
            </Text>
          </ChartAnnotation>
        </ChartFrame>
        <ChartAxis labels={[points[0]?.label ?? '', points.at(-1)?.label ?? '']} />
      </View>
      <View
        aria-hidden
        className="flex-col-reverse items-end justify-between"
        style={{ height: PLOT_BOTTOM + LABEL_HEIGHT / 2 }}
      >
        {ticks.map((tick) => (
          <View key={tick} className="justify-center" style={{ height: LABEL_HEIGHT }}>
            <Text variant="caption" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
              {formatTick(tick)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
