import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

export const SWEEP_DURATION_MS = 550;

/** Eases from 0, and later from the current value, to `target`. Returns `target` at once under reduced motion. */
export function useAnimatedNumber(target: number, isEnabled = true): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [value, setValue] = useState(0);
  const currentValue = useRef(0);

  useEffect(() => {
    if (!isAnimated) return;
    const distance = target - currentValue.current;
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(time) {
      startTime ??= time;
      const remainingRatio = Math.max(0, 1 - (time - startTime) / SWEEP_DURATION_MS);
      currentValue.current = target - distance * remainingRatio ** 3;
      setValue(currentValue.current);
      if (remainingRatio > 0) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAnimated, target]);

  return isAnimated ? value : target;
}
