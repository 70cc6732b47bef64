import { useEffect, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme, type Tint } from '@/theme';
import { joinClasses } from '../joinClasses';
import { SWEEP_DURATION_MS } from '../motion/useAnimatedNumber';
import { clampRatio } from './chartGeometry';

export function getProgressAccessibilityProps(ratio: number, accessibilityLabel: string): ViewProps {
  return {
    accessible: true,
    accessibilityLabel,
    role: 'progressbar',
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampRatio(ratio) * 100),
  };
}

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  ratio: number;
  /** Where the bar would be at an even pace. */
  paceRatio?: number;
  /** `onPrimary` is for a bar on a `GradientCard`. */
  tint?: Tint | 'onPrimary';
  accessibilityLabel: string;
}

export function ProgressBar({ ratio, paceRatio, tint = 'blue', accessibilityLabel }: ProgressBarProps): ReactNode {
  const { colors, tints } = useTheme();
  const targetPercent = clampRatio(ratio) * 100;
  const percent = useSharedValue(useReducedMotion() ? targetPercent : 0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  const backgroundColor = tint === 'onPrimary' ? colors.onPrimary : tints[tint].fill;

  useEffect(() => {
    percent.set(withTiming(targetPercent, { duration: SWEEP_DURATION_MS }));
  }, [percent, targetPercent]);

  return (
    <View {...getProgressAccessibilityProps(ratio, accessibilityLabel)}>
      <View
        className={joinClasses(
          'flex-row overflow-hidden rounded-full',
          tint === 'onPrimary' ? 'h-1.5 bg-onPrimaryTrack' : 'h-2 bg-track',
        )}
      >
        <Animated.View style={widthStyle}>
          <View className="flex-1 rounded-full" style={{ backgroundColor }} />
        </Animated.View>
      </View>
      {paceRatio !== undefined && (
        <View className="absolute -top-[3px] w-full flex-row">
          <View style={{ width: `${clampRatio(paceRatio) * 100}%` }} />
          <View className="-ms-px h-3.5 w-0.5 rounded-full bg-foreground" />
        </View>
      )}
    </View>
  );
}
