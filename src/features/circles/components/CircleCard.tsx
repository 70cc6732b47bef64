import type { CircleProgress } from '@safi/core/circles';
import type { ReactNode } from 'react';

import { Card, ListRow, Text } from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useToday } from '../../../session';
import { PLAN_ICONS } from '../../planLayout/planIcons';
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

export function CircleCard({ progress }: { progress: CircleProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDetails } = useFormatter();
  const navigation = useAppNavigation();
  const { id, name, contributionMinor, currency, memberCount } = progress.circle;
  const subtitle = formatDetails(
    t('plans.perMonth', { amount: formatAmount(contributionMinor, currency) }),
    t('circles.card.memberCount', { count: memberCount }),
    progress.isCompleted && t('circles.completed'),
  );
  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('CircleDetail', { circleId: id })}>
      <ListRow isFlush {...PLAN_ICONS.circle} title={name} subtitle={subtitle} hasChevron />
      <CircleTrack progress={progress} />
    </Card>
  );
}
