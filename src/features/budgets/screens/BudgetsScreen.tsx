import { getBudgetOverview } from '@safi/core/budgets';
import { getPayPeriod } from '@safi/core/ledger';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components';
import { MemberSpendingSection } from '@/features/sharedLedger';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { AddLimitButton } from '../components/AddLimitButton';
import { CategoryBudgets } from '../components/CategoryBudgets';
import { ExcludedSpending } from '../components/ExcludedSpending';
import { LimitSheet } from '../components/LimitSheet';
import { MissingRateNotices } from '../components/MissingRateNotices';
import { PeriodOverview } from '../components/PeriodOverview';
import { PeriodStepper } from '../components/PeriodStepper';

export function BudgetsScreen(): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const data = useAccountData();
  const today = useToday();
  const [periodIndex, setPeriodIndex] = useState(0);
  const [isTargetOpen, setIsTargetOpen] = useState(false);

  const period = getPayPeriod(data, today, -periodIndex);
  const overview = getBudgetOverview(data, today, period);
  const canEdit = periodIndex === 0;

  return (
    <Screen
      title={t('common.tabs.budgets')}
      onRefresh={syncNow}
      actions={
        <>
          <PeriodStepper period={period} periodIndex={periodIndex} onSelect={setPeriodIndex} />
          {canEdit && <AddLimitButton />}
        </>
      }
    >
      <PeriodOverview overview={overview} onSetTarget={() => setIsTargetOpen(true)} />
      <MissingRateNotices
        period={period}
        transactionCount={overview.missingRateCount}
        bills={overview.current?.safeToSpend.missingRateBills}
      />
      <MemberSpendingSection range={period} scope="budget" />
      <CategoryBudgets overview={overview} canEdit={canEdit} />
      <ExcludedSpending overview={overview} />
      {isTargetOpen && <LimitSheet onClose={() => setIsTargetOpen(false)} />}
    </Screen>
  );
}
