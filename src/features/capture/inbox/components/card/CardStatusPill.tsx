import type { CaptureReview } from '@safi/core/capture';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusPill } from '@/components';
import { useTranslation } from '@/i18n';
import { getReviewStatus } from '../../reviewStatus';

export function CardStatusPill({ review }: { review: CaptureReview }): ReactNode {
  const { t } = useTranslation();
  const { icon, tint, labelKey } = getReviewStatus(review);
  return (
    <View className="max-w-full flex-row">
      <StatusPill label={t(labelKey)} tint={tint} icon={icon} />
    </View>
  );
}
