import type { Draft, Transaction } from '@safi/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HighlightedText, Text } from '@/components';
import { useCaptureLabels } from '@/features/capture/source/useCaptureLabels';
import { useFormatter, useTranslation } from '@/i18n';
import { CardActions } from './CardActions';
import { CardFooter } from './CardFooter';
import { CardMatches } from './CardMatches';
import type { AcceptingSectionProps } from './cardProps';
import { MissingRateNotice } from './MissingRateNotice';
import { TransactionPreview } from './TransactionPreview';

interface CaptureCardProps extends AcceptingSectionProps {
  transaction: Draft<Transaction>;
  onDiscard: () => Promise<void>;
  onClose?: () => void;
}

/** The full card of a capture that looks right. */
export function CaptureCard({ transaction, onAccept, onDiscard, onClose, ...cardProps }: CaptureCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatPercent } = useFormatter();
  const { formatOrigin } = useCaptureLabels();
  const { capture, review } = cardProps;
  const confidenceLabel = t('inbox.status.confidence', { percent: formatPercent(review.confidence) });
  return (
    <View className="gap-2 px-3.5 py-3">
      <TransactionPreview transaction={transaction} onPress={onClose} />
      <HighlightedText text={capture.rawText} spans={capture.parsed?.spans} />
      <Text variant="caption">{formatDetails(formatOrigin(capture), confidenceLabel)}</Text>
      <MissingRateNotice {...cardProps} />
      <CardMatches {...cardProps} onAccept={onAccept} />
      <CardActions {...cardProps} onAccept={onAccept} onDiscard={onDiscard} />
      <CardFooter {...cardProps} />
    </View>
  );
}
