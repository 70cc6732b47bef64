import type { BudgetState } from '@safi/core/budgets';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ColorRole, Tint } from '@/theme';

export const BUDGET_STATE_STYLES: Record<BudgetState, { tint: Tint; color: ColorRole; icon: LucideIcon }> = {
  ok: { tint: 'green', color: 'secondary', icon: Check },
  warning: { tint: 'amber', color: 'warning', icon: TriangleAlert },
  over: { tint: 'red', color: 'danger', icon: CircleAlert },
};
