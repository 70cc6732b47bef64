import { listGoalProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { PlanListScreen } from '@/shared';
import { useAccountData } from '@/storage';
import { GoalCard } from '../components/GoalCard';

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>): ReactNode {
  const goals = listGoalProgress(useAccountData(), useToday());
  return (
    <PlanListScreen collection="goals" onAdd={() => navigation.navigate('GoalForm')}>
      {goals.map((progress) => (
        <GoalCard key={progress.goal.id} progress={progress} />
      ))}
    </PlanListScreen>
  );
}
