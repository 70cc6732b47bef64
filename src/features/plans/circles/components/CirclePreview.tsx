import { getMonth } from '@safi/core/calendar';
import { calculatePayout, listCircleDueDates } from '@safi/core/plans';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter, useTranslation } from '@/i18n';
import { parsePreviewAmount, PLAN_ICONS, PlanPreviewCard } from '@/shared';
import type { CircleForm } from '../circleForm';

interface CirclePreviewProps extends Pick<CircleForm, 'control'> {
  /** Undefined while the typed count is invalid. */
  memberCount: number | undefined;
}

export function CirclePreview({ control, memberCount }: CirclePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatMonth } = useFormatter();
  const [contributionText, currency, startDate, payoutMonth, skipsOwnContribution] = useWatch({
    control,
    name: ['contributionMinor', 'currency', 'startDate', 'payoutMonth', 'skipsOwnContribution'],
  });
  const cardProps = { ...PLAN_ICONS.circle, label: t('circles.payout'), currency };
  if (memberCount === undefined)
    return <PlanPreviewCard {...cardProps} amountMinor={0} caption={t('circles.form.previewHint')} />;

  const contributionMinor = parsePreviewAmount(contributionText, currency);
  const payoutDate = listCircleDueDates({ startDate, memberCount })[payoutMonth - 1];
  const caption = payoutDate
    ? formatDetails(t('circles.form.turn', { payoutMonth, memberCount }), formatMonth(getMonth(payoutDate)))
    : t('circles.errors.payoutMonth');
  return (
    <PlanPreviewCard
      {...cardProps}
      amountMinor={calculatePayout({ contributionMinor, memberCount, skipsOwnContribution })}
      caption={caption}
    />
  );
}
