import { isLedgerOwner } from '@safi/core/ledger';
import { findPlan, getGoalProgress } from '@safi/core/plans';
import { useState, type ReactNode } from 'react';

import { Button, Columns, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { PlanActions } from '@/shared';
import { useAccountData } from '@/storage';
import { MovementHistory } from '../../movements/MovementHistory';
import { MovementSheet, type MovementRequest } from '../../movements/MovementSheet';
import { MissingSource } from '../../occurrences/components/MissingSource';
import { GoalSummary } from '../components/GoalSummary';

export function GoalDetailScreen({ route, navigation }: ScreenProps<'GoalDetail'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const today = useToday();
  const [request, setRequest] = useState<MovementRequest>();
  const goal = findPlan(data.goals, route.params.goalId);
  if (!goal) return <MissingSource title={t('goals.title')} />;

  const progress = getGoalProgress(data, goal, today);
  const withdrawal = { title: t('goals.withdraw'), isIncrease: false, maxMinor: progress.savedMinor };
  const contribution = { title: t('goals.contribute'), isIncrease: true, initialMinor: progress.monthlyMinor };
  const footer = isLedgerOwner(data) && (
    <Columns>
      {progress.savedMinor > 0 && (
        <Button variant="tonal" label={withdrawal.title} onPress={() => setRequest(withdrawal)} />
      )}
      <Button label={contribution.title} onPress={() => setRequest(contribution)} />
    </Columns>
  );

  return (
    <Screen
      title={goal.name}
      actions={
        <PlanActions collection="goals" plan={goal} onEdit={() => navigation.navigate('GoalForm', route.params)} />
      }
      footer={footer}
    >
      <GoalSummary progress={progress} />
      <MovementHistory plan={goal} movements={progress.movements} />
      {request && <MovementSheet plan={goal} request={request} onClose={() => setRequest(undefined)} />}
    </Screen>
  );
}
