import type { BudgetOverview } from '@safi/core/budgets';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { AmountText, Card, EmptyMessage, KeyValueRow, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { SafeToSpendBreakdown } from './SafeToSpendBreakdown';
import { TargetGauge } from './TargetGauge';

interface PeriodOverviewProps {
  overview: BudgetOverview;
  onSetTarget: () => void;
}

export function PeriodOverview({ overview, onSetTarget }: PeriodOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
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

  return (
    <>
      <TargetGauge overview={overview} currency={currency} />
      {current && <SafeToSpendBreakdown safeToSpend={current.safeToSpend} currency={currency} />}
      {!current && (
        <Card className="gap-1">
          <Text variant="caption">{formatDateRange(overview.period)}</Text>
          {target && (
            <KeyValueRow
              isTotal
              label={t(target.state === 'over' ? 'budgets.breakdown.overspent' : 'budgets.breakdown.unspent')}
              value={<AmountText amountMinor={target.remainingMinor} currency={currency} sign="never" />}
            />
          )}
        </Card>
      )}
    </>
  );
}
