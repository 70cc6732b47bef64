import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../icons/Icon';
import { joinClasses } from '../joinClasses';
import { useIsStacked } from '../layout/useIsStacked';
import { Text } from '../text/Text';
import type { Action } from './Button';
import { useScrollIntoView } from './ChipRow';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  isSelected?: boolean;
  isDisabled?: boolean;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({ label, icon, trailingIcon, isSelected, ...touchableProps }: ChipProps): ReactNode {
  const isStacked = useIsStacked();
  const handleLayout = useScrollIntoView(isSelected);
  const color = isSelected ? 'onInverse' : 'foreground';
  return (
    <Touchable
      aria-selected={isSelected}
      onLayout={handleLayout}
      className="min-h-11 max-w-full justify-center py-1"
      {...touchableProps}
    >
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
