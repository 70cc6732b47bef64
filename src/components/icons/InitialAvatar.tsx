import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type Tint } from '@/theme';
import { Text } from '../text/Text';
import { IconCircle } from './IconCircle';

const PERSON_TINTS: readonly Tint[] = ['blue', 'purple', 'orange', 'teal', 'rose', 'green', 'amber'];
const SIZE_CLASSES = {
  small: 'h-7 w-7 items-center justify-center rounded-full',
  medium: 'h-[38px] w-[38px] items-center justify-center rounded-full',
};

/** An `index` of -1 is neutral. */
export function getPersonTint(index: number): Tint {
  return PERSON_TINTS[index % PERSON_TINTS.length] ?? 'neutral';
}

interface InitialAvatarProps {
  name: string | undefined;
  tint: Tint;
  size?: keyof typeof SIZE_CLASSES;
}

export function InitialAvatar({ name = '', tint, size = 'medium' }: InitialAvatarProps): ReactNode {
  const { foreground, background } = useTheme().tints[tint];
  const [initial] = name.toUpperCase();
  if (!initial) return <IconCircle icon={User} size={size} />;
  return (
    <View aria-hidden className={SIZE_CLASSES[size]} style={{ backgroundColor: background }}>
      <Text
        variant={size === 'small' ? 'caption' : 'bodyStrong'}
        weight="bold"
        maxFontSizeMultiplier={1.2}
        style={{ color: foreground }}
      >
        {initial}
      </Text>
    </View>
  );
}
