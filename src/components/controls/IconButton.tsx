import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorRole } from '@/theme';
import { Icon } from '../icons/Icon';
import { joinClasses } from '../joinClasses';
import { ButtonFrame, type BaseButtonProps } from './ButtonFrame';
import { BUTTON_VARIANTS } from './buttonVariants';

interface IconButtonProps extends BaseButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  color?: ColorRole;
}

export function IconButton({ icon, variant = 'tonal', color, className, ...frameProps }: IconButtonProps): ReactNode {
  return (
    <ButtonFrame variant={variant} className={joinClasses('h-11 w-11', className)} {...frameProps}>
      <Icon icon={icon} color={color ?? BUTTON_VARIANTS[variant].color} />
    </ButtonFrame>
  );
}
