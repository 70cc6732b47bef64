import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import type { AsyncHandler } from '../controls/useAsyncHandler';
import { joinClasses } from '../joinClasses';

export interface CardProps extends PropsWithChildren {
  /** A screen reader treats a tappable card as one element, so put no other control inside it. */
  onPress?: AsyncHandler;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function CardFrame({ onPress, ...viewProps }: CardProps): ReactNode {
  return onPress ? <Touchable onPress={onPress} {...viewProps} /> : <View {...viewProps} />;
}

export function Card({ isSelected, className, ...frameProps }: CardProps & { isSelected?: boolean }): ReactNode {
  const borderClasses = isSelected ? 'border-2 border-primary p-[13px]' : 'border border-border p-3.5';
  return <CardFrame className={joinClasses('rounded-card bg-card', borderClasses, className)} {...frameProps} />;
}
