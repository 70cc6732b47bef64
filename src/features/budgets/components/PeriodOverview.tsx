import type { BudgetOverview } from '@safi/core/budgets';
import { getPeriodCoverage } from '@safi/core/ledger';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { Card, EmptyMessage, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { BreakdownDisclosure } from './BreakdownDisclosure';
import { TargetGauge } from './TargetGauge';

interface PeriodOverviewProps {
  overview: BudgetOverview;
  onSetTarget: () => void;
}

export function PeriodOverview({ overview, onSetTarget }: PeriodOverviewProps): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const { currency } = data.ledger;
  const { target, current } = overview;

  if (current && !target) {
    return (
      <EmptyMessage
        icon={Target}
        tint="blue"
        scene="progress"
        title={t('budgets.empty.title')}
        message={t('budgets.empty.message')}
        action={{ label: t('budgets.setTarget'), onPress: onSetTarget, variant: 'primary' }}
      />
    );
  }

  const { dayCount, wholeDayCount } = getPeriodCoverage(data.ledger, overview.period);
  return (
    <Card className="gap-3">
      <TargetGauge overview={overview} currency={currency} />
      {target && dayCount < wholeDayCount && (
        <Text variant="caption">
          {t('budgets.gauge.shortened', { days: t('common.dates.dayCount', { count: dayCount }) })}
        </Text>
      )}
      {current && <BreakdownDisclosure safeToSpend={current.safeToSpend} currency={currency} />}
    </Card>
  );
}
