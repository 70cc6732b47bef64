import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '../icons/Icon';
import { joinClasses } from '../joinClasses';
import { useIsStacked } from '../layout/useIsStacked';
import { Text } from '../text/Text';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  isSelected?: boolean;
  isDisabled?: boolean;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({ label, icon, trailingIcon, isSelected, ...touchableProps }: ChipProps): ReactNode {
  const isStacked = useIsStacked();
  const color = isSelected ? 'onInverse' : 'foreground';
  return (
    <Touchable aria-selected={isSelected} className="min-h-11 max-w-full justify-center py-1" {...touchableProps}>
      <View
        className={joinClasses(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-button border px-3 py-1',
          isSelected ? 'border-inverse bg-inverse' : 'border-outline',
        )}
      >
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={isStacked ? undefined : 1}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Wraps its chips, or with `isScrollable` keeps them on one line that runs to the screen edges. */
export function ChipRow({ isScrollable, children }: PropsWithChildren<{ isScrollable?: boolean }>): ReactNode {
  if (!isScrollable) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
