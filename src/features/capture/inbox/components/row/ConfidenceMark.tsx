import type { CaptureReview } from '@safi/core/capture';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { getReviewStatus } from '../../reviewStatus';

/** The status and the confidence of a compact row. Only a warning is spelled out. */
export function ConfidenceMark({ review }: { review: CaptureReview }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { icon, color, labelKey } = getReviewStatus(review);
  const percent = formatPercent(review.confidence);
  const isWarning = color === 'warning';
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} size={13} color={color} strokeWidth={2.2} />
      <Text variant="caption" weight={color === 'secondary' ? 'regular' : 'semibold'} color={color}>
        {isWarning ? t(labelKey) : percent}
      </Text>
      {isWarning && <Text variant="caption">{t('inbox.status.confidence', { percent })}</Text>}
    </View>
  );
}
