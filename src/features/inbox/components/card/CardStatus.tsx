import type { CaptureReview } from '@safi/core/captures';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { StatusPill, Text } from '../../../../components';
import { useFormatter, useTranslation } from '../../../../i18n';
import { useCaptureLabels } from '../../../captureSource/useCaptureLabels';
import type { CardSectionProps } from './cardProps';

/** Beside a warning, a bare percentage would read as quota usage or as reassurance, so the caption labels it instead. */
function hasWarning({ isOverLimit, isPossibleDuplicate, isFromPersonalNumber }: CaptureReview): boolean {
  return isOverLimit || isPossibleDuplicate || isFromPersonalNumber;
}

export function CardStatusPill({ review }: { review: CaptureReview }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatPercent } = useFormatter();
  if (review.isOverLimit) return <StatusPill label={t('inbox.status.overLimit')} tint="amber" icon={Lock} />;
  if (review.question?.kind === 'unreadable')
    return <StatusPill label={t('inbox.status.unreadable')} tint="amber" icon={CircleQuestionMark} />;

  const percent = !hasWarning(review) && formatPercent(review.confidence);
  return review.looksRight ? (
    <StatusPill label={formatDetails(t('inbox.status.looksRight'), percent)} tint="green" icon={Check} />
  ) : (
    <StatusPill label={formatDetails(t('inbox.status.check'), percent)} tint="amber" icon={CircleQuestionMark} />
  );
}

/** States the origin of a doubtful text, and the confidence where the pill omits it. */
export function CardCaption({ capture, review }: CardSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatPercent } = useFormatter();
  const { formatOrigin } = useCaptureLabels();
  const needsOrigin = review.question !== undefined || review.isFromPersonalNumber;
  if (!needsOrigin && !hasWarning(review)) return null;
  return (
    <Text variant="caption">
      {formatDetails(
        needsOrigin && formatOrigin(capture),
        hasWarning(review) && t('inbox.status.confidence', { percent: formatPercent(review.confidence) }),
      )}
    </Text>
  );
}
