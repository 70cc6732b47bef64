import { UNTRACKED_DEBT_ID } from '@safi/core/ledger';
import { findPlan, getLoanDirection } from '@safi/core/plans';
import type { Transaction } from '@safi/core/records';

import type { ItemRowProps } from '@/components/cards/ItemRow';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PLAN_ICONS, useFormatDueMonth } from '@/shared';
import { useAccountData } from '@/storage';
import { getMovementLabel } from '../movements/movementLabel';

/** Returns the row of the goal, debt or circle that `transaction` is linked to, also after that plan was deleted. */
export function useLinkedPlan({ link, direction, localDate }: Transaction): ItemRowProps | undefined {
  const { t } = useTranslation();
  const formatDueMonth = useFormatDueMonth();
  const navigation = useAppNavigation();
  const { goals, debts, circles } = useAccountData();
  if (!link || link.kind === 'rule' || link.kind === 'installment') return undefined;

  if (link.id === UNTRACKED_DEBT_ID)
    return { ...PLAN_ICONS.debt, title: t('transactions.movements.loan'), subtitle: t('quickAdd.untrackedDebt') };

  const goal = findPlan(goals, link.id);
  if (goal) {
    const subtitle = t(getMovementLabel(goal, !link.isWithdrawal));
    return {
      ...PLAN_ICONS.goal,
      title: goal.name,
      subtitle,
      onPress: () => navigation.navigate('GoalDetail', { goalId: goal.id }),
    };
  }
  const debt = findPlan(debts, link.id);
  if (debt) {
    const subtitle = t(getMovementLabel(debt, direction === getLoanDirection(debt)));
    return {
      ...PLAN_ICONS.debt,
      title: debt.name,
      subtitle,
      onPress: () => navigation.navigate('DebtDetail', { debtId: debt.id }),
    };
  }
  const circle = findPlan(circles, link.id);
  if (circle) {
    const month = formatDueMonth(link.dueDate ?? localDate);
    const subtitle = link.kind === 'circle' ? t('circles.paymentFor', { month }) : t('circles.payout');
    return {
      ...PLAN_ICONS.circle,
      title: circle.name,
      subtitle,
      onPress: () => navigation.navigate('CircleDetail', { circleId: circle.id }),
    };
  }
  return {
    icon: PLAN_ICONS.goal.icon,
    tint: 'neutral',
    title: t('plans.link.deletedPlan'),
    subtitle: t('plans.link.deletedHint'),
  };
}
