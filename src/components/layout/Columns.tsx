import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { joinClasses } from '../joinClasses';
import { useIsStacked } from './useIsStacked';

interface ColumnsProps extends PropsWithChildren {
  /** See `useIsStacked`. */
  minWindowWidth?: number;
  className?: string;
}

/** Gives each direct child an equal share of the width, or the full width under large text. */
export function Columns({ minWindowWidth, className, children }: ColumnsProps): ReactNode {
  const isStacked = useIsStacked(minWindowWidth);
  return (
    <View className={joinClasses('gap-2.5', !isStacked && 'flex-row', className)}>
      {Children.map(children, (child) => child && <View className={isStacked ? 'w-full' : 'flex-1'}>{child}</View>)}
    </View>
  );
}
