import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRADIENTS, type Tint } from '@/theme';
import { joinClasses } from '../joinClasses';
import { CardFrame, type CardProps } from './Card';

/** The surface of the hero figure and of payment cards. Its text uses the `onPrimary` colour. */
export function GradientCard({
  tint = 'blue',
  className,
  children,
  ...frameProps
}: CardProps & { tint?: Tint }): ReactNode {
  return (
    <CardFrame className={joinClasses('rounded-hero px-gutter py-4', className)} {...frameProps}>
      <View className="absolute inset-0 overflow-hidden rounded-hero">
        <LinearGradient
          colors={GRADIENTS[tint]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View className="absolute -end-[72px] -top-[92px] h-56 w-56 rounded-full border-[26px] border-onPrimary opacity-[0.07]" />
      </View>
      {children}
    </CardFrame>
  );
}
