import { getTargetStatus, type BudgetOverview, type BudgetState, type TargetStatus } from '@safi/core/budgets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, ArcGauge, StatusPill, Text, useIsStacked } from '@/components';
import { useFormatter, useTranslation, type PlainTranslationKey } from '@/i18n';
import { BUDGET_STATE_STYLES } from '@/shared';

/** A greater amount does not fit beside the arc at the large size. */
const MAX_LARGE_AMOUNT_MINOR = 9_999_999;
const MIN_LARGE_AMOUNT_WIDTH = 375;

const STATE_BY_STATUS: Record<TargetStatus, BudgetState> = {
  onTrack: 'ok',
  withinTarget: 'ok',
  abovePace: 'warning',
  warning: 'warning',
  overWithBills: 'warning',
  over: 'over',
};

function selectHeadline({ target, current, spentMinor }: BudgetOverview): {
  label: PlainTranslationKey;
  amountMinor: number;
} {
  if (!target) return { label: 'budgets.breakdown.total', amountMinor: spentMinor };
  const { remainingMinor } = current?.safeToSpend ?? target;
  if (remainingMinor < 0) return { label: 'budgets.breakdown.overspent', amountMinor: -remainingMinor };
  if (!current) return { label: 'budgets.breakdown.unspent', amountMinor: remainingMinor };
  const { availableMinor } = current.safeToSpend;
  const label = availableMinor < 0 ? 'budgets.breakdown.shortfall' : 'budgets.breakdown.available';
  return { label, amountMinor: Math.abs(availableMinor) };
}

/** The share of the target that is spent, beside what is left. The lighter arc is what bills and waiting texts take. */
export function TargetGauge({ overview, currency }: { overview: BudgetOverview; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const isStacked = useIsStacked();
  const isNarrow = useIsStacked(MIN_LARGE_AMOUNT_WIDTH);
  const { target, current } = overview;
  const status = getTargetStatus(overview);
  const { tint, icon } = BUDGET_STATE_STYLES[status ? STATE_BY_STATUS[status] : 'ok'];
  const { label, amountMinor } = selectHeadline(overview);
  const size = isNarrow || amountMinor > MAX_LARGE_AMOUNT_MINOR ? 'medium' : 'large';

  return (
    <View className={isStacked ? 'gap-3' : 'flex-row items-center gap-4'}>
      {target && (
        <ArcGauge
          isCompact
          ratio={target.spentRatio}
          reservedRatio={current?.committedRatio}
          tint={tint}
          accessibilityLabel={t('budgets.target')}
        >
          <Text variant="heading">{formatPercent(Math.max(0, target.spentRatio))}</Text>
          <Text variant="caption">{t('budgets.gauge.spent')}</Text>
        </ArcGauge>
      )}
      <View className="shrink items-start">
        <Text variant="caption">{t(label)}</Text>
        <AmountText amountMinor={amountMinor} currency={currency} size={size} isAnimated />
        <Text variant="caption">
          {target
            ? t('budgets.gauge.ofTarget', { amount: formatMoney(target.limitMinor, currency) })
            : t('budgets.gauge.noTarget')}
        </Text>
        {status && <StatusPill label={t(`budgets.gauge.${status}`)} tint={tint} icon={icon} className="mt-2" />}
      </View>
    </View>
  );
}
