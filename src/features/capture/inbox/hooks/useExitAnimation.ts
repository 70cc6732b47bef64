import { useState, type ComponentProps } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

const EXIT_DURATION_MS = 180;
const EXIT_SCALE_LOSS = 0.06;

interface ExitAnimation {
  containerProps: ComponentProps<typeof Animated.View>;
  /** Collapses the row, then runs `removeRow`. A row that is still mounted afterwards expands again. */
  runWithExit: (removeRow: () => Promise<unknown>) => Promise<void>;
}

/** A recycling list also unmounts rows while it scrolls, so Reanimated's `exiting` cannot detect a removal. */
export function useExitAnimation(): ExitAnimation {
  const isMotionReduced = useReducedMotion();
  const [isExiting, setIsExiting] = useState(false);
  const progress = useSharedValue(0);
  const height = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: -height.get() * progress.get(),
    transform: [{ scale: 1 - EXIT_SCALE_LOSS * progress.get() }],
  }));

  async function runWithExit(removeRow: () => Promise<unknown>): Promise<void> {
    setIsExiting(true);
    progress.set(withTiming(1, { duration: EXIT_DURATION_MS }));
    if (!isMotionReduced) await new Promise((resolve) => setTimeout(resolve, EXIT_DURATION_MS));
    try {
      await removeRow();
    } finally {
      setIsExiting(false);
      progress.set(withTiming(0, { duration: EXIT_DURATION_MS }));
    }
  }

  return {
    containerProps: {
      style,
      pointerEvents: isExiting ? 'none' : 'auto',
      onLayout: ({ nativeEvent }) => height.set(nativeEvent.layout.height),
    },
    runWithExit,
  };
}
