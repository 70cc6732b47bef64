import { isDebt, type BalancePlan } from '@safi/core/plans';

import type { PlainTranslationKey } from '@/i18n';

export function getMovementLabel(plan: BalancePlan, isIncrease: boolean): PlainTranslationKey {
  const change = isIncrease ? 'increase' : 'decrease';
  return isDebt(plan) ? `debts.${plan.direction}.${change}` : `goals.movements.${change}`;
}
