import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { joinClasses } from '../joinClasses';
import { useAsyncHandler, type AsyncHandler } from './useAsyncHandler';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'disabled'> {
  onPress: AsyncHandler;
  isDisabled?: boolean;
}

/** The base of everything tappable: a button role, pressed and disabled states, and `useAsyncHandler`'s guarantees. */
export function Touchable({ onPress, isDisabled, className, ...pressableProps }: TouchableProps): ReactNode {
  const { runHandler } = useAsyncHandler(onPress);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={runHandler}
      className={joinClasses('active:opacity-60', isDisabled && 'opacity-40', className)}
      {...pressableProps}
    />
  );
}
