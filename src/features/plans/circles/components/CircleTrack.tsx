import type { CircleProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';

import { Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { CircleTimeline } from './CircleTimeline';
import { PayoutSentence } from './PayoutSentence';

export function CircleTrack({
  progress: { circle, transfers, payout, nextContribution },
}: {
  progress: CircleProgress;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const paidContributions = transfers.filter(({ kind, isSettled }) => kind === 'circle' && isSettled);
  return (
    <>
      <CircleTimeline
        memberCount={circle.memberCount}
        payoutMonth={circle.payoutMonth}
        paidMonths={paidContributions.map(({ monthNumber }) => monthNumber)}
        nextMonth={nextContribution?.monthNumber}
      />
      <PayoutSentence payout={payout} currency={circle.currency} />
      {nextContribution && nextContribution.dueDate < today && (
        <Text variant="caption" weight="semibold" color="warning">
          {t('circles.card.overdue', { date: formatDate(nextContribution.dueDate) })}
        </Text>
      )}
    </>
  );
}
