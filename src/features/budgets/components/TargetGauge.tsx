import type { BudgetOverview, BudgetProgress, BudgetState } from '@safi/core/budgets';
import type { ReactNode } from 'react';

import { ArcGauge, MoneyText, StatusPill, Text } from '../../../components';
import { useFormatter, useTranslation, type PlainTranslationKey } from '../../../i18n';
import { BUDGET_STATE_STYLES } from '../budgetStateStyles';

/** A greater amount does not fit inside the arc at the large size. */
const MAX_LARGE_AMOUNT_MINOR = 99_999_999;
/** The share of the target by which spending can pass the pace mark and still be on track. */
const PACE_TOLERANCE = 0.05;

function getStatus(
  target: BudgetProgress,
  paceRatio: number | undefined,
): { labelKey: PlainTranslationKey; state: BudgetState } {
  if (target.state === 'over') return { labelKey: 'budgets.gauge.over', state: 'over' };
  if (paceRatio === undefined) return { labelKey: 'budgets.gauge.withinTarget', state: 'ok' };
  if (target.state === 'warning') return { labelKey: 'budgets.gauge.warning', state: 'warning' };
  if (target.spentRatio > paceRatio + PACE_TOLERANCE) return { labelKey: 'budgets.gauge.abovePace', state: 'warning' };
  return { labelKey: 'budgets.gauge.onTrack', state: 'ok' };
}

export function TargetGauge({ overview, currency }: { overview: BudgetOverview; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { target, spentMinor, current } = overview;
  const paceRatio = current?.targetPaceRatio;
  const status = target && getStatus(target, paceRatio);
  const { tint, icon } = BUDGET_STATE_STYLES[status?.state ?? 'ok'];
  const isAmountLong = spentMinor > MAX_LARGE_AMOUNT_MINOR;

  return (
    <ArcGauge
      ratio={target?.spentRatio ?? 0}
      paceRatio={paceRatio}
      tint={tint}
      accessibilityLabel={t('budgets.target')}
    >
      <Text variant="caption">{t('budgets.gauge.spent')}</Text>
      <MoneyText amountMinor={spentMinor} currency={currency} size={isAmountLong ? 'medium' : 'large'} isAnimated />
      <Text variant="caption" align="center">
        {target
          ? t('budgets.gauge.ofTarget', { amount: formatMoney(target.limitMinor, currency) })
          : t('budgets.gauge.noTarget')}
      </Text>
      {status && <StatusPill label={t(status.labelKey)} tint={tint} icon={icon} className="mt-3" />}
    </ArcGauge>
  );
}
