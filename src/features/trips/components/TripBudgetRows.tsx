import { getBudgetState } from '@safi/core/budgets';
import type { Trip } from '@safi/core/records';
import { findTripBudget, type TripBudget, type TripSummary } from '@safi/core/transactions';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { ItemRow, ProgressBar, RowGroup, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { BUDGET_STATE_STYLES } from '@/shared';
import { useAccountData } from '@/storage';

function BudgetRow({ budget, currency }: { budget: TripBudget; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDetails, formatMoney, formatPercent } = useFormatter();
  const { limitMinor, spentMinor, remainingMinor, spentRatio, dailyMinor } = budget;
  const state = getBudgetState(spentMinor, limitMinor);
  const { tint, color } = BUDGET_STATE_STYLES[state];
  const status = t(`budgets.categories.${remainingMinor === 0 ? 'exhausted' : state}`, {
    amount: formatAmount(remainingMinor, currency, { sign: 'never' }),
  });

  return (
    <ItemRow
      icon={Target}
      tint="teal"
      title={t('trips.budget.title')}
      trailing={
        <Text variant="label" color={color}>
          {status}
        </Text>
      }
    >
      <ProgressBar ratio={spentRatio} tint={tint} accessibilityLabel={formatPercent(spentRatio)} />
      <Text variant="caption">
        {formatDetails(
          t('budgets.categories.spentOfLimit', {
            spent: formatAmount(spentMinor, currency),
            limit: formatMoney(limitMinor, currency),
          }),
          dailyMinor > 0 && t('trips.budget.daily', { amount: formatAmount(dailyMinor, currency) }),
        )}
      </Text>
    </ItemRow>
  );
}

/** The trip's own budget, and whether its spending stays out of the pay period's. */
export function TripBudgetRows({ trip, summary }: { trip: Trip; summary: TripSummary }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const budget = findTripBudget(data, trip, summary, useToday());
  if (!budget && !trip.isExcludedFromBudget) return null;
  return (
    <RowGroup>
      {budget && <BudgetRow budget={budget} currency={data.ledger.currency} />}
      {trip.isExcludedFromBudget && (
        <ItemRow icon={CircleMinus} title={t('trips.excluded')} subtitle={t('trips.excludedHint')} />
      )}
    </RowGroup>
  );
}
