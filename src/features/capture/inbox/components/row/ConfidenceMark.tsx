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
  const { icon, tint, labelKey } = getReviewStatus(review);
  const color = tint === 'green' ? 'income' : 'warning';
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} size={13} color={color} strokeWidth={2.2} />
      {tint !== 'green' && (
        <Text variant="caption" weight="semibold" color={color}>
          {t(labelKey)}
        </Text>
      )}
      <Text variant="caption" color={color}>
        {formatPercent(review.confidence)}
      </Text>
    </View>
  );
}
