import type { ReactNode } from 'react';

import type { ColorRole } from '@/theme';
import { Icon } from '../icons/Icon';
import { joinClasses } from '../joinClasses';
import { Text } from '../text/Text';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface LinkButtonProps extends Action {
  color?: ColorRole;
  accessibilityLabel?: string;
  className?: string;
}

/** A small text action with no padding and a full-size touch target. */
export function LinkButton({ label, icon, color = 'link', className, ...touchableProps }: LinkButtonProps): ReactNode {
  return (
    <Touchable
      hitSlop={{ left: 12, right: 12 }}
      className={joinClasses('min-h-11 min-w-11 flex-row items-center gap-1.5', className)}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
