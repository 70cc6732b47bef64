import { isLedgerOwner } from '@safi/core/ledger';
import { findPlan, getDebtProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';

import { Screen } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { PlanActions } from '@/shared';
import { useAccountData } from '@/storage';
import { MovementHistory } from '../../movements/MovementHistory';
import { MissingSource } from '../../occurrences/components/MissingSource';
import { DebtActions } from '../components/DebtActions';
import { DebtSummary } from '../components/DebtSummary';

export function DebtDetailScreen({ route, navigation }: ScreenProps<'DebtDetail'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const today = useToday();
  const debt = findPlan(data.debts, route.params.debtId);
  if (!debt) return <MissingSource title={t('debts.title')} />;

  const progress = getDebtProgress(data, debt, today);
  return (
    <Screen
      title={debt.name}
      actions={
        <PlanActions collection="debts" plan={debt} onEdit={() => navigation.navigate('DebtForm', route.params)} />
      }
      footer={isLedgerOwner(data) && <DebtActions progress={progress} />}
    >
      <DebtSummary progress={progress} />
      <MovementHistory plan={debt} movements={progress.movements} />
    </Screen>
  );
}
