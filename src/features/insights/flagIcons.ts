import type { Flag } from '@safi/core/insights';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Tint } from '@/theme';

export const FLAG_ICONS: Record<Flag['kind'], { icon: LucideIcon; tint: Tint }> = {
  doubleCharge: { icon: Copy, tint: 'amber' },
  possibleRefund: { icon: Undo2, tint: 'teal' },
  refund: { icon: Undo2, tint: 'green' },
  priceRise: { icon: TrendingUp, tint: 'purple' },
  unusualCharge: { icon: TriangleAlert, tint: 'orange' },
};
