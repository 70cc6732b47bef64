import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Line, Rect } from 'react-native-svg';

import { useTheme, type Tint } from '@/theme';
import { ChartFrame, type ChartDatum } from './ChartFrame';
import { createValueScale } from './chartGeometry';
import { ChartAxis, ChartLegend } from './ChartLabels';

const MAX_BAR_STEP = 28;
const GROUP_FILL_RATIO = 0.72;
const BAR_FILL_RATIO = 0.86;

interface BarChartProps {
  /** `values` has one entry per series. A negative value is drawn below the baseline. */
  groups: readonly (ChartDatum & { values: readonly number[] })[];
  /** A legend is shown for more than one series. */
  series: readonly { name: string; tint: Tint }[];
  height?: number;
  /** A spoken summary of the bars. */
  accessibilityLabel: string;
}

export function BarChart({ groups, series, height = 130, accessibilityLabel }: BarChartProps): ReactNode {
  const { colors, tints } = useTheme();
  const getPosition = (index: number): number => (index + 0.5) / groups.length;
  const getY = createValueScale([0, ...groups.flatMap((group) => group.values)], 1, height - 1);
  const baselineY = getY(0);

  function renderBars(values: readonly number[], centerX: number, barStep: number): ReactNode {
    const barWidth = barStep * BAR_FILL_RATIO;
    return series.map(({ name, tint }, index) => {
      const valueY = getY(values[index] ?? 0);
      return (
        <Rect
          key={name}
          x={centerX + (index - (series.length - 1) / 2) * barStep - barWidth / 2}
          y={Math.min(valueY, baselineY)}
          width={barWidth}
          height={Math.abs(valueY - baselineY)}
          rx={Math.min(5, barWidth / 2)}
          fill={tints[tint].fill}
        />
      );
    });
  }

  function renderShapes(width: number, selectedIndex: number): ReactNode {
    const barStep = Math.min(MAX_BAR_STEP, (width * GROUP_FILL_RATIO) / groups.length / series.length);
    const hasSelection = groups[selectedIndex] !== undefined;
    return (
      <>
        <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.track} />
        {groups.map((group, index) => (
          <G key={index} opacity={hasSelection && index !== selectedIndex ? 0.35 : 1}>
            {renderBars(group.values, getPosition(index) * width, barStep)}
          </G>
        ))}
      </>
    );
  }

  return (
    <View>
      <ChartFrame
        data={groups}
        positions={groups.map((_, index) => getPosition(index))}
        height={height}
        accessibilityLabel={accessibilityLabel}
        renderShapes={renderShapes}
      />
      <ChartAxis labels={groups.map((group) => group.label)} isCentered />
      {series.length > 1 && (
        <ChartLegend entries={series.map(({ name, tint }) => ({ name, color: tints[tint].fill }))} />
      )}
    </View>
  );
}
