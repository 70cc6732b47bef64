import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from '@/components';

/** Two buttons share a line where their labels fit. */
export function AnswerButtons({ answers }: { answers: (Action & { isPrimary?: boolean })[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {answers.map(({ label, isPrimary, onPress }, index) => (
        <Button
          key={index}
          size="small"
          variant={isPrimary ? 'primary' : 'tonal'}
          className="min-w-[48%] grow"
          label={label}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
