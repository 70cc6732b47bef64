import { calculateGoalFigures, getGoalProgress } from '@safi/core/plans';
import type { Goal } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { resolveCategoryIcon } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { parsePreviewAmount, PlanPreviewCard } from '@/shared';
import { useAccountData } from '@/storage';
import type { GoalFormControl } from '../goalForm';

interface GoalPreviewProps {
  control: GoalFormControl;
  /** Absent for a new goal. */
  goal?: Goal;
}

export function GoalPreview({ control, goal }: GoalPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const data = useAccountData();
  const today = useToday();
  const [targetText, openingText, dueDate, currency, icon, tint] = useWatch({
    control,
    name: ['targetMinor', 'openingMinor', 'dueDate', 'currency', 'icon', 'tint'],
  });
  const cardProps = { icon: resolveCategoryIcon(icon), tint, currency };
  const targetMinor = parsePreviewAmount(targetText, currency);
  if (targetMinor <= 0)
    return (
      <PlanPreviewCard
        {...cardProps}
        label={t('goals.detail.remaining')}
        amountMinor={0}
        ratio={0}
        caption={t('goals.form.previewHint')}
      />
    );

  const savedMinor = goal ? getGoalProgress(data, goal, today).savedMinor : parsePreviewAmount(openingText, currency);
  const terms = { targetMinor, currency, dueDate: dueDate || undefined };
  const { status, remainingMinor, monthlyMinor, ratio } = calculateGoalFigures(terms, savedMinor, today);

  function getCaption(): string {
    if (status === 'reached') return t('goals.detail.reachedTitle');
    if (monthlyMinor === undefined) return t('goals.form.dueDateHint');
    return t('goals.form.summary', { amount: formatMoney(remainingMinor, currency), date: formatDate(dueDate) });
  }

  return (
    <PlanPreviewCard
      {...cardProps}
      label={t(monthlyMinor === undefined ? 'goals.detail.remaining' : 'goals.detail.monthly')}
      amountMinor={monthlyMinor ?? remainingMinor}
      ratio={ratio}
      caption={getCaption()}
    />
  );
}
