import type { InboxQuestion } from '@safi/core/capture';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import type { ReactNode } from 'react';

import { useCaptureLabels } from '@/features/capture/source/useCaptureLabels';
import { useFormatter } from '@/i18n';
import { CaptureRow } from '../CaptureRow';
import type { CardSectionProps } from '../card/cardProps';
import { TransactionPreview } from '../card/TransactionPreview';
import { CountedAmount } from '../row/CountedAmount';

export function QuestionHeader({
  capture,
  review,
  question,
}: CardSectionProps & { question: InboxQuestion }): ReactNode {
  const { formatDay, formatDetails, formatInstant, formatPercent } = useFormatter();
  const { formatSender } = useCaptureLabels();
  const { transaction, wallet, confidence } = review;
  const sender = formatSender(capture.sender);
  const percent = capture.parsed && formatPercent(confidence);
  if (question.kind === 'reading' && transaction)
    return <TransactionPreview transaction={transaction} lastDetail={percent} />;

  // A statement row has a date and no time.
  const time =
    capture.channel === 'import' && transaction ? formatDay(transaction.localDate) : formatInstant(capture.receivedAt);
  if ((question.kind === 'sender' || question.kind === 'airtime') && sender !== '') {
    const subtitle = formatDetails(time, percent);
    return <CaptureRow capture={capture} tint="amber" icon={ShieldQuestionMark} title={sender} subtitle={subtitle} />;
  }
  return (
    <CaptureRow
      capture={capture}
      tint="amber"
      subtitle={formatDetails(wallet?.name ?? sender, time, percent)}
      {...(transaction && !review.match && { trailing: <CountedAmount transaction={transaction} isLarge /> })}
    />
  );
}
