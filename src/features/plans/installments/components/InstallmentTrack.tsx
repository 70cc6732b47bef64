import type { InstallmentProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar, StepProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useFormatDueMonth } from '@/shared';

/** Above this count, the steps are too narrow to distinguish. */
const MAX_STEP_COUNT = 24;
const STATUS_TINTS = { active: 'orange', completed: 'green', refunded: 'green', cancelled: 'neutral' } as const;

export function InstallmentTrack({ progress }: { progress: InstallmentProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const formatDueMonth = useFormatDueMonth();
  const { plan, status, installments, paidCount } = progress;
  const stepCount = status === 'cancelled' ? plan.paymentCount : installments.length;
  const endDate = status === 'active' && installments.at(-1)?.dueDate;
  const label = t('installments.card.progress', { paid: paidCount, total: stepCount });
  const barProps = { tint: STATUS_TINTS[status], accessibilityLabel: label };

  return (
    <View className="gap-2">
      {stepCount > MAX_STEP_COUNT ? (
        <ProgressBar ratio={paidCount / stepCount} {...barProps} />
      ) : (
        <StepProgressBar stepCount={stepCount} completedCount={paidCount} {...barProps} />
      )}
      <Text variant="caption">
        {formatDetails(label, endDate && t('installments.card.ends', { month: formatDueMonth(endDate) }))}
      </Text>
    </View>
  );
}
