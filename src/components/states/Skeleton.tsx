import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/i18n';
import { RowGroup } from '../cards/RowGroup';
import { joinClasses } from '../joinClasses';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ flex: 1, opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <View className={joinClasses('overflow-hidden', className)}>
      <Animated.View style={pulseStyle}>
        <View className="flex-1 bg-track" />
      </Animated.View>
    </View>
  );
}

/** The skeleton of a list, under that of a hero card when `hasHero`. */
export function LoadingState({ rowCount = 4, hasHero }: { rowCount?: number; hasHero?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy role="progressbar" accessibilityLabel={t('common.states.loading')} className="gap-3">
      {hasHero && <Skeleton className="h-40 rounded-hero" />}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-[60px] flex-row items-center gap-3 px-3.5">
            <Skeleton className="h-[38px] w-[38px] rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3 w-3/5 rounded-full" />
              <Skeleton className="h-2.5 w-2/5 rounded-full" />
            </View>
            <Skeleton className="h-3 w-14 rounded-full" />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
