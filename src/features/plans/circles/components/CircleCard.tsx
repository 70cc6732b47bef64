import type { CircleProgress } from '@safi/core/plans';
import type { ReactNode } from 'react';

import { Card, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PLAN_ICONS } from '@/shared';
import { useAccountData } from '@/storage';
import { CircleTrack } from './CircleTrack';

export function CircleCard({ progress }: { progress: CircleProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDetails, formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const { id, name, contributionMinor, currency, memberCount } = progress.circle;
  const { ledger } = useAccountData();
  const formatContribution = currency === ledger.currency ? formatAmount : formatMoney;
  const subtitle = formatDetails(
    t('plans.perMonth', { amount: formatContribution(contributionMinor, currency) }),
    t('circles.card.memberCount', { count: memberCount }),
    progress.isCompleted && t('circles.completed'),
  );
  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('CircleDetail', { circleId: id })}>
      <ItemRow isFlush {...PLAN_ICONS.circle} title={name} subtitle={subtitle} hasChevron />
      <CircleTrack progress={progress} />
    </Card>
  );
}
