import { listCircleProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { PlanListScreen } from '@/shared';
import { useAccountData } from '@/storage';
import { CircleCard } from '../components/CircleCard';

export function CirclesScreen({ navigation }: ScreenProps<'Circles'>): ReactNode {
  const { t } = useTranslation();
  const circles = listCircleProgress(useAccountData()).sort(
    (first, second) => Number(first.isCompleted) - Number(second.isCompleted),
  );
  return (
    <PlanListScreen collection="circles" onAdd={() => navigation.navigate('CircleForm')}>
      {circles.map((progress) => (
        <CircleCard key={progress.circle.id} progress={progress} />
      ))}
      <Notice message={t('circles.matchingHint')} />
    </PlanListScreen>
  );
}
