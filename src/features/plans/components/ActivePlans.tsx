import { listCircleProgress, listGoalProgress, listInstallmentProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { PLAN_ICONS } from '@/shared';
import { useAccountData } from '@/storage';
import { CircleCard } from '../circles/components/CircleCard';
import { DebtTotals } from '../debts/components/DebtTotals';
import { GoalCard } from '../goals/components/GoalCard';
import { InstallmentCard } from '../installments/components/InstallmentCard';

/** A card for each running plan, and a row for each list that has finished ones. */
export function ActivePlans(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const circles = listCircleProgress(data).filter(({ isCompleted }) => !isCompleted);
  const goals = listGoalProgress(data, useToday()).filter(({ status }) => status !== 'reached');
  const installments = listInstallmentProgress(data).filter(({ status }) => status === 'active');
  const lists = [
    {
      kind: 'circle',
      route: 'Circles',
      title: t('circles.title'),
      finishedCount: data.circles.length - circles.length,
    },
    { kind: 'goal', route: 'Goals', title: t('goals.title'), finishedCount: data.goals.length - goals.length },
    {
      kind: 'installment',
      route: 'Installments',
      title: t('installments.title'),
      finishedCount: data.installmentPlans.length - installments.length,
    },
  ] as const;
  const finishedLists = lists.filter(({ finishedCount }) => finishedCount > 0);

  return (
    <>
      {circles.map((progress) => (
        <CircleCard key={progress.circle.id} progress={progress} />
      ))}
      {goals.map((progress) => (
        <GoalCard key={progress.goal.id} progress={progress} />
      ))}
      {installments.map((progress) => (
        <InstallmentCard key={progress.plan.id} progress={progress} />
      ))}
      <DebtTotals onPress={() => navigation.navigate('Debts')} />
      {finishedLists.length > 0 && (
        <RowGroup>
          {finishedLists.map(({ kind, route, title, finishedCount }) => (
            <ItemRow
              key={kind}
              {...PLAN_ICONS[kind]}
              title={title}
              value={t('plans.finished', { finishedCount })}
              hasChevron
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
