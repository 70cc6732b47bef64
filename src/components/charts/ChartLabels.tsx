import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useIsStacked } from '../layout/useIsStacked';
import { useFullLineFontScale } from '../text/fontScale';
import { Text } from '../text/Text';

const MAX_AXIS_LABEL_COUNT = 7;
/** Six Arabic month names need this width at the caption size. */
const MIN_WINDOW_WIDTH_FOR_CAPTIONS = 360;

/** Shows every label when they fit, otherwise the first, middle and last. `isCentered` puts each under its bar. */
export function ChartAxis({ labels, isCentered }: { labels: readonly string[]; isCentered?: boolean }): ReactNode {
  const maxFontScale = useFullLineFontScale();
  const isNarrow = useIsStacked(MIN_WINDOW_WIDTH_FOR_CAPTIONS);
  const showsAllLabels = labels.length <= MAX_AXIS_LABEL_COUNT;
  const visibleLabels = showsAllLabels ? labels : [labels[0], labels[Math.floor(labels.length / 2)], labels.at(-1)];
  const hasEqualColumns = (isCentered && showsAllLabels) || labels.length === 1;
  return (
    <View aria-hidden className="flex-row justify-between pt-1">
      {visibleLabels.map((label, index) => (
        <Text
          key={index}
          variant={isNarrow ? 'micro' : 'caption'}
          weight="regular"
          color="secondary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          className={hasEqualColumns ? 'flex-1' : 'shrink'}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

interface LegendEntry {
  name: string;
  color: string;
  isDashed?: boolean;
}

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 pt-2">
      {entries.map(({ name, color, isDashed }) => (
        <View key={name} className="flex-row items-center gap-1.5">
          <Svg width={18} height={8}>
            {isDashed ? (
              <Line x1={0} x2={18} y1={4} y2={4} stroke={color} strokeWidth={1.5} strokeDasharray="4 3" />
            ) : (
              <Line x1={4} x2={14} y1={4} y2={4} stroke={color} strokeWidth={8} strokeLinecap="round" />
            )}
          </Svg>
          <Text variant="caption">{name}</Text>
        </View>
      ))}
    </View>
  );
}
