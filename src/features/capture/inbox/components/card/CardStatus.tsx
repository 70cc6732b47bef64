import type { CaptureReview } from '@safi/core/capture';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusPill, Text, useIsStacked } from '@/components';
import { useCaptureLabels } from '@/features/capture/source/useCaptureLabels';
import { useFormatter, useTranslation } from '@/i18n';
import type { CardSectionProps } from './cardProps';

/** In a narrower window, the full label would push the Add button and its neighbours onto a second line. */
const MIN_WINDOW_WIDTH_WITH_FULL_LABEL = 385;

/** Beside a warning, a bare percentage would read as quota usage or as reassurance, so the caption labels it instead. */
function hasWarning({ isOverLimit, isPossibleDuplicate, isFromUnknownSender }: CaptureReview): boolean {
  return isOverLimit || isPossibleDuplicate || isFromUnknownSender;
}

export function CardStatusPill({ review }: { review: CaptureReview }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatPercent } = useFormatter();
  const isNarrow = useIsStacked(MIN_WINDOW_WIDTH_WITH_FULL_LABEL);
  if (review.isOverLimit) return <StatusPill label={t('inbox.status.overLimit')} tint="amber" icon={Lock} />;
  if (review.question?.kind === 'unreadable')
    return <StatusPill label={t('inbox.status.unreadable')} tint="amber" icon={CircleQuestionMark} />;

  if (hasWarning(review)) return <StatusPill label={t('inbox.status.check')} tint="amber" icon={CircleQuestionMark} />;

  const { confidence, isConfident, question } = review;
  const percent = formatPercent(confidence);
  const fullLabel = formatDetails(t(isConfident ? 'inbox.status.looksRight' : 'inbox.status.check'), percent);
  return (
    <View accessible accessibilityLabel={fullLabel} className="max-w-full">
      <StatusPill
        label={isNarrow && !question ? percent : fullLabel}
        tint={isConfident ? 'green' : 'amber'}
        icon={isConfident ? Check : CircleQuestionMark}
      />
    </View>
  );
}

/** States the origin of a doubtful text, and the confidence where the pill omits it. */
export function CardCaption({ capture, review }: CardSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { formatOrigin } = useCaptureLabels();
  const needsOrigin = review.question !== undefined || review.isFromUnknownSender;
  if (!needsOrigin && !hasWarning(review)) return null;
  return (
    <View>
      {needsOrigin && <Text variant="caption">{formatOrigin(capture)}</Text>}
      {hasWarning(review) && (
        <Text variant="caption">{t('inbox.status.confidence', { percent: formatPercent(review.confidence) })}</Text>
      )}
    </View>
  );
}
