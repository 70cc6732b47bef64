import { getTargetStatus, type BudgetOverview, type BudgetState, type TargetStatus } from '@safi/core/budgets';
import type { ReactNode } from 'react';

import { AmountText, ArcGauge, StatusPill, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { BUDGET_STATE_STYLES } from '../budgetStateStyles';

/** A greater amount does not fit inside the arc at the large size. */
const MAX_LARGE_AMOUNT_MINOR = 99_999_999;

const STATE_BY_STATUS: Record<TargetStatus, BudgetState> = {
  onTrack: 'ok',
  withinTarget: 'ok',
  abovePace: 'warning',
  warning: 'warning',
  overWithBills: 'warning',
  over: 'over',
};

export function TargetGauge({ overview, currency }: { overview: BudgetOverview; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { target, spentMinor, current } = overview;
  const status = getTargetStatus(overview);
  const { tint, icon } = BUDGET_STATE_STYLES[status ? STATE_BY_STATUS[status] : 'ok'];
  const isAmountLong = spentMinor > MAX_LARGE_AMOUNT_MINOR;

  return (
    <ArcGauge
      ratio={target?.spentRatio ?? 0}
      paceRatio={current?.targetPaceRatio}
      tint={tint}
      accessibilityLabel={t('budgets.target')}
    >
      <Text variant="caption">{t('budgets.gauge.spent')}</Text>
      <AmountText amountMinor={spentMinor} currency={currency} size={isAmountLong ? 'medium' : 'large'} isAnimated />
      <Text variant="caption" align="center">
        {target
          ? t('budgets.gauge.ofTarget', { amount: formatMoney(target.limitMinor, currency) })
          : t('budgets.gauge.noTarget')}
      </Text>
      {status && <StatusPill label={t(`budgets.gauge.${status}`)} tint={tint} icon={icon} className="mt-3" />}
    </ArcGauge>
  );
}
