import type { LucideIcon } from 'lucide-react-native';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type Tint } from '@/theme';
import { joinClasses } from '../joinClasses';
import { Icon } from './Icon';

const SIZES = {
  small: { className: 'h-7 w-7 rounded-full', iconSize: 15 },
  medium: { className: 'h-[38px] w-[38px] rounded-full', iconSize: 18 },
  large: { className: 'h-16 w-16 rounded-full', iconSize: 28 },
  tile: { className: 'h-[46px] w-[46px] rounded-card', iconSize: 22 },
};

export interface IconCircleProps {
  icon: LucideIcon;
  tint?: Tint;
  /** `tile` is the rounded square of a tool. */
  size?: keyof typeof SIZES;
  /** Marks a transaction that came from a bank text. */
  hasCaptureBadge?: boolean;
}

export function IconCircle({ icon, tint = 'neutral', size = 'medium', hasCaptureBadge }: IconCircleProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View
      className={joinClasses('items-center justify-center', SIZES[size].className)}
      style={{ backgroundColor: tints[tint].background }}
    >
      <Icon icon={icon} size={SIZES[size].iconSize} tint={tint} />
      {hasCaptureBadge && (
        <View className="absolute -bottom-[3px] -end-[3px] h-[18px] w-[18px] items-center justify-center rounded-full border-2 border-card bg-primary">
          <Icon icon={Zap} size={9} color="onPrimary" strokeWidth={2.8} />
        </View>
      )}
    </View>
  );
}
