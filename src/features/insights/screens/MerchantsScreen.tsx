import { getReportRange, rankMerchants } from '@safi/core/insights';
import { getTransactionsInRange } from '@safi/core/ledger';
import { useMemo, useState, type ReactNode } from 'react';

import { NoResultsState, RowGroupItem, Screen, ScreenList, Text } from '@/components';
import { useProFeature } from '@/features/account';
import { useFormatter, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { PeriodChips } from '../components/PeriodChips';
import { MerchantRankRow } from '../components/RankRows';
import { LockedReport } from '../components/report/LockedReport';

export function MerchantsScreen({ route }: ScreenProps<'Merchants'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const data = useAccountData();
  const today = useToday();
  const { isUnlocked } = useProFeature('advancedInsights');
  const [period, setPeriod] = useState(route.params.period);
  const range = useMemo(() => getReportRange(period, today, data), [period, today, data]);
  const merchants = useMemo(() => rankMerchants(data, getTransactionsInRange(data, range)), [data, range]);
  const title = t('insights.merchants.title');

  if (!isUnlocked) {
    return (
      <Screen title={title}>
        <LockedReport />
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <PeriodChips period={period} onSelect={setPeriod} />
      <Text variant="caption">{formatDateRange(range)}</Text>
      <ScreenList
        key={period}
        data={merchants}
        keyExtractor={({ merchantKey }) => merchantKey}
        ListEmptyComponent={<NoResultsState message={t('insights.merchants.empty')} />}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === merchants.length - 1}>
            <MerchantRankRow entry={item} filter={{ range }} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}
