import { getLocalDate } from '@safi/core/calendar';
import type { InboxQuestion } from '@safi/core/capture';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import type { ReactNode } from 'react';

import { useCaptureLabels } from '@/features/capture/source/useCaptureLabels';
import { useFormatter } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import { CaptureRow } from '../CaptureRow';
import type { CardSectionProps } from '../card/cardProps';
import { TransactionPreview } from '../card/TransactionPreview';
import { CountedAmount } from '../row/CountedAmount';

export function QuestionHeader({
  capture,
  review,
  question,
}: CardSectionProps & { question: InboxQuestion }): ReactNode {
  const { formatDay, formatDetails, formatPercent, formatTime } = useFormatter();
  const { formatSender } = useCaptureLabels();
  const { timeZone } = usePersonalAccountData().ledger;
  const { transaction, wallet, confidence } = review;
  const sender = formatSender(capture.sender);
  const percent = capture.parsed && formatPercent(confidence);
  if (question.kind === 'reading' && transaction)
    return <TransactionPreview transaction={transaction} lastDetail={percent} />;

  const day = formatDay(getLocalDate(capture.receivedAt, timeZone), 'short');
  const time = formatDetails(day, capture.channel !== 'import' && formatTime(capture.receivedAt));
  if ((question.kind === 'sender' || question.kind === 'airtime') && sender !== '') {
    const subtitle = formatDetails(time, percent);
    return <CaptureRow capture={capture} tint="amber" icon={ShieldQuestionMark} title={sender} subtitle={subtitle} />;
  }
  return (
    <CaptureRow
      capture={capture}
      tint="amber"
      subtitle={formatDetails(capture.parsed && (wallet?.name ?? sender), time, percent)}
      {...(transaction && !review.match && { trailing: <CountedAmount transaction={transaction} isLarge /> })}
    />
  );
}
