import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClasses } from '@/components';
import { LEVEL_COUNT } from '../../runDictation';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 48;
/** Each bar's distance from the middle. The newest level is in the middle, and older ones move outward and fade. */
const BAR_DISTANCES = Array.from({ length: LEVEL_COUNT * 2 - 1 }, (_, index) => Math.abs(index - LEVEL_COUNT + 1));

export function LevelMeter({ levels, isMuted }: { levels: readonly number[]; isMuted: boolean }): ReactNode {
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-1" style={{ height: MAX_BAR_HEIGHT }}>
      {BAR_DISTANCES.map((distance, index) => {
        const strength = 1 - distance / (LEVEL_COUNT + 2);
        const height = Math.max(MIN_BAR_HEIGHT, (levels[distance] ?? 0) * strength * MAX_BAR_HEIGHT);
        return (
          <View
            key={index}
            className={joinClasses('w-1 rounded-full', isMuted ? 'bg-outline' : 'bg-primary')}
            style={{ height, opacity: strength }}
          />
        );
      })}
    </View>
  );
}
