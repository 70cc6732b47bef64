import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '../icons/Icon';
import { joinClasses } from '../joinClasses';
import { Text } from '../text/Text';
import { ButtonFrame, type BaseButtonProps } from './ButtonFrame';
import { BUTTON_VARIANTS } from './buttonVariants';
import type { AsyncHandler } from './useAsyncHandler';

/** What a component needs to draw a button for its caller. */
export interface Action {
  label: string;
  onPress: AsyncHandler;
  icon?: LucideIcon;
}

const SIZES = {
  large: { className: 'min-h-[52px] px-5 py-2', textVariant: 'body' },
  small: { className: 'min-h-11 px-[18px] py-1.5', textVariant: 'callout' },
} as const;

interface ButtonProps extends Action, BaseButtonProps {
  size?: keyof typeof SIZES;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  className,
  ...frameProps
}: ButtonProps): ReactNode {
  const { color } = BUTTON_VARIANTS[variant];
  return (
    <ButtonFrame
      accessibilityLabel={label}
      variant={variant}
      className={joinClasses('max-w-full', SIZES[size].className, className)}
      {...frameProps}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant={SIZES[size].textVariant} weight="semibold" color={color} align="center" className="shrink">
        {label}
      </Text>
    </ButtonFrame>
  );
}
