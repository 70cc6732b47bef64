import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme, type Tint } from '@/theme';
import { Text } from '../text/Text';
import { ChartAnnotation, ChartFrame, MAX_CHART_FONT_SCALE, type ChartDatum } from './ChartFrame';
import { clampRatio, createValueScale, type Point } from './chartGeometry';
import { ChartAxis, ChartLegend } from './ChartLabels';

/** Keeps the marker inside the plot. */
const INSET = 7;
const END_LABEL_HEIGHT = 28;
const END_LABEL_OFFSET_RATIO = 0.12;

const generateLine = line().curve(curveMonotoneX);

interface LineChartProps {
  points: readonly (ChartDatum & { value: number })[];
  /** A dashed second line, such as last month. */
  comparison?: { name: string; values: readonly number[] };
  /** The count of horizontal positions, when `points` stop before the end of the period. */
  positionCount?: number;
  /** Spread evenly under the plot. Default: the labels of `points`. */
  axisLabels?: readonly string[];
  hasArea?: boolean;
  /** Draws a line at the highest, middle and lowest value. */
  hasGrid?: boolean;
  /** Shows the last point's `valueLabel` beside its marker. */
  hasEndLabel?: boolean;
  tint?: Tint;
  height?: number;
  /** A spoken summary of the trend. */
  accessibilityLabel: string;
}

export function LineChart({
  points,
  comparison,
  positionCount = 0,
  axisLabels,
  hasArea,
  hasGrid,
  hasEndLabel,
  tint = 'blue',
  height = 110,
  accessibilityLabel,
}: LineChartProps): ReactNode {
  const { colors, tints } = useTheme();
  const gradientId = useId();
  const color = tints[tint].fill;

  const values = points.map((point) => point.value);
  const comparisonValues = comparison?.values ?? [];
  const lastIndex = Math.max(positionCount, values.length, comparisonValues.length) - 1;
  const getPosition = (index: number): number => (lastIndex > 0 ? index / lastIndex : 0.5);
  const getY = createValueScale([...values, ...comparisonValues], INSET, height - INSET);
  const pointLabels = Array.from({ length: lastIndex + 1 }, (_, index) => points[index]?.label ?? '');
  const lastPoint = points.at(-1);

  function renderShapes(width: number, selectedIndex: number): ReactNode {
    const getPoint = (value: number, index: number): Point => [
      INSET + getPosition(index) * (width - 2 * INSET),
      getY(value),
    ];
    const coordinates = values.map(getPoint);
    const selected = coordinates[selectedIndex];
    const marker = selected ?? coordinates.at(-1);
    const generateArea = area()
      .curve(curveMonotoneX)
      .y0(height)
      .y1(([, y]) => y);
    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.2} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {hasGrid &&
          [INSET, height / 2, height - INSET].map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
        {hasArea && <Path d={generateArea(coordinates) ?? ''} fill={`url(#${gradientId})`} />}
        <Path
          d={generateLine(comparisonValues.map(getPoint)) ?? ''}
          fill="none"
          stroke={colors.secondary}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Path d={generateLine(coordinates) ?? ''} fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round" />
        {selected && <Line x1={selected[0]} x2={selected[0]} y1={0} y2={height} stroke={colors.outline} />}
        {marker && (
          <Circle cx={marker[0]} cy={marker[1]} r={5.5} fill={color} stroke={colors.background} strokeWidth={2} />
        )}
      </>
    );
  }

  function getEndLabelTop(value: number): number {
    return getY(value) > height - END_LABEL_HEIGHT ? getY(value) - END_LABEL_HEIGHT : getY(value) + INSET;
  }

  return (
    <View>
      <ChartFrame
        data={points}
        positions={points.map((_, index) => getPosition(index))}
        height={height}
        accessibilityLabel={accessibilityLabel}
        renderShapes={renderShapes}
      >
        {hasEndLabel && lastPoint && (
          <ChartAnnotation
            position={clampRatio(getPosition(points.length - 1) + END_LABEL_OFFSET_RATIO)}
            top={getEndLabelTop(lastPoint.value)}
          >
            <Text
              variant="caption"
              weight="bold"
              maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
              style={{ color: tints[tint].foreground }}
            >
              {lastPoint.valueLabel}
            </Text>
          </ChartAnnotation>
        )}
      </ChartFrame>
      <ChartAxis labels={axisLabels ?? pointLabels} />
      {comparison && <ChartLegend entries={[{ name: comparison.name, color: colors.secondary, isDashed: true }]} />}
    </View>
  );
}
