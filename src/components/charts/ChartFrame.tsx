import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';

import { useServices } from '@/services/services';
import { useTheme } from '@/theme';
import { MIRRORED_STYLE } from '../icons/Icon';
import { Text } from '../text/Text';
import { findNearestIndex } from './chartGeometry';

/** Labels have fixed room inside a chart; `accessibilityLabel` carries the content at any text size. */
export const MAX_CHART_FONT_SCALE = 1.3;

/** The two lines of the tooltip of one position. */
export interface ChartDatum {
  label: string;
  valueLabel: string;
}

/** Places `children` at `position` (0–1 in the reading direction) without crossing the chart's edges. */
export function ChartAnnotation({
  position,
  top,
  children,
}: PropsWithChildren<{ position: number; top: number }>): ReactNode {
  return (
    <View className="absolute w-full flex-row" style={{ top }}>
      <View style={{ flexGrow: position }} />
      {children}
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

interface ChartFrameProps extends PropsWithChildren {
  data: readonly ChartDatum[];
  /** The horizontal position of each datum, from 0 to 1. */
  positions: readonly number[];
  height: number;
  accessibilityLabel: string;
  /** Draws left to right; the frame mirrors the result. `selectedIndex` is -1 until a datum is touched. */
  renderShapes: (width: number, selectedIndex: number) => ReactNode;
}

/** Measures the plot, follows the finger and shows the tooltip. */
export function ChartFrame({
  data,
  positions,
  height,
  accessibilityLabel,
  renderShapes,
  children,
}: ChartFrameProps): ReactNode {
  const { haptics } = useServices();
  const { isRtl } = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedDatum = data[selectedIndex];

  function selectNearestDatum({ nativeEvent }: GestureResponderEvent): void {
    const ratio = nativeEvent.locationX / width;
    const index = findNearestIndex(positions, isRtl ? 1 - ratio : ratio);
    if (index === selectedIndex) return;
    haptics.playFeedback('selection');
    setSelectedIndex(index);
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectNearestDatum}
      onResponderRelease={selectNearestDatum}
      onResponderTerminate={() => setSelectedIndex(-1)}
    >
      <View pointerEvents="none" style={{ height }}>
        <View className="absolute" style={isRtl && MIRRORED_STYLE}>
          {width > 0 && (
            <Svg width={width} height={height}>
              {renderShapes(width, selectedIndex)}
            </Svg>
          )}
        </View>
        {children}
        {selectedDatum && (
          <ChartAnnotation position={positions[selectedIndex] ?? 0} top={-30}>
            <View className="shrink rounded-inset bg-inverse px-2.5 py-1">
              <Text
                variant="micro"
                color="onInverseSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
              >
                {selectedDatum.label}
              </Text>
              <Text variant="label" color="onInverse" align="center" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
                {selectedDatum.valueLabel}
              </Text>
            </View>
          </ChartAnnotation>
        )}
      </View>
    </View>
  );
}
