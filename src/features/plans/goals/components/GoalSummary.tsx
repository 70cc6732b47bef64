import type { GoalProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';

import { AmountText, ArcGauge, Columns, Notice, resolveCategoryIcon, StatTile, StatusPill, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { MoneyTile } from '@/shared';
import { GoalNotice } from './GoalNotice';

/** A longer amount does not fit inside the gauge at the large size. */
const MAX_LARGE_AMOUNT_LENGTH = 10;

export function GoalSummary({ progress }: { progress: GoalProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatMoney, formatPercent } = useFormatter();
  const { goal, status, savedMinor, remainingMinor, monthlyMinor, ratio, isSpent } = progress;
  const { currency, tint } = goal;
  const gaugeLabel = t(isSpent ? 'goals.spent' : 'goals.detail.saved');
  const gaugeMinor = isSpent ? goal.targetMinor : savedMinor;
  const date = goal.dueDate === undefined ? t('goals.detail.noDate') : formatDate(goal.dueDate, 'short');

  return (
    <>
      <ArcGauge ratio={ratio} tint={tint} accessibilityLabel={gaugeLabel}>
        <Text variant="caption">{gaugeLabel}</Text>
        <AmountText
          amountMinor={gaugeMinor}
          currency={currency}
          size={formatAmount(gaugeMinor, currency).length > MAX_LARGE_AMOUNT_LENGTH ? 'medium' : 'large'}
          fraction="auto"
          align="center"
          isAnimated
        />
        <Text variant="caption" align="center">
          {t('plans.ofTotal', { amount: formatMoney(goal.targetMinor, currency) })}
        </Text>
        <StatusPill className="mt-2" icon={resolveCategoryIcon(goal.icon)} tint={tint} label={formatPercent(ratio)} />
      </ArcGauge>
      {status === 'overdue' && (
        <Notice tint="amber" title={t('plans.wasDue', { date })} message={t('goals.detail.overdue')} />
      )}
      <GoalNotice progress={progress} />
      {status !== 'reached' && (
        <Columns>
          <MoneyTile label={t('goals.detail.remaining')} amountMinor={remainingMinor} currency={currency} />
          {monthlyMinor === undefined ? (
            <StatTile label={t('goals.form.dueDate')} value={date} />
          ) : (
            <MoneyTile
              label={t('goals.detail.monthly')}
              caption={t('goals.detail.until', { date })}
              amountMinor={monthlyMinor}
              currency={currency}
            />
          )}
        </Columns>
      )}
    </>
  );
}
