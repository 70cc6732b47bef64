import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type Tint } from '@/theme';
import { getProgressAccessibilityProps } from './ProgressBar';

interface StepProgressBarProps {
  stepCount: number;
  completedCount: number;
  tint?: Tint;
  accessibilityLabel: string;
}

export function StepProgressBar({
  stepCount,
  completedCount,
  tint = 'blue',
  accessibilityLabel,
}: StepProgressBarProps): ReactNode {
  const { colors, tints } = useTheme();
  return (
    <View
      className="flex-row gap-[3px]"
      {...getProgressAccessibilityProps(completedCount / stepCount, accessibilityLabel)}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className="h-2 flex-1 rounded-full"
          style={{ backgroundColor: index < completedCount ? tints[tint].fill : colors.track }}
        />
      ))}
    </View>
  );
}
