import type { DebtProgress } from '@safi/core/plans';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { IconCircle } from '@/components';

export const DEBT_ICONS = {
  owedToMe: { icon: ArrowDownLeft, tint: 'green' },
  iOwe: { icon: ArrowUpRight, tint: 'rose' },
  settled: { icon: Check, tint: 'neutral' },
} as const;

export function DebtIcon({
  progress: { status, direction },
  size,
}: {
  progress: DebtProgress;
  size?: 'large';
}): ReactNode {
  return <IconCircle {...DEBT_ICONS[status === 'settled' ? status : direction]} size={size} />;
}
