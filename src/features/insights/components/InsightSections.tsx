import { getReport, getSummary, listFlags, type ReportPeriod } from '@safi/core/insights';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Compass from 'lucide-react-native/icons/compass';
import { useMemo, useState, type ReactNode } from 'react';

import { ItemRow, ProPill, RowGroup, SectionHeader } from '@/components';
import { useProFeature } from '@/features/account';
import { MemberSpendingSection } from '@/features/sharedLedger';
import { MissingRatesNotice, SortOffer } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { FlagSection } from './flags/FlagSection';
import { NormalMerchantsRow } from './flags/NormalMerchantsRow';
import { Headline } from './Headline';
import { PeriodChips } from './PeriodChips';
import { CategoryRankRow } from './RankRows';
import { LockedReport } from './report/LockedReport';
import { ReportSections } from './report/ReportSections';

export function InsightSections(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const today = useToday();
  const { isUnlocked } = useProFeature('advancedInsights');
  const [period, setPeriod] = useState<ReportPeriod>('thisMonth');
  const summary = useMemo(() => getSummary(data, period, today), [data, period, today]);
  const report = useMemo(() => getReport(data, summary, today), [data, summary, today]);
  const flags = useMemo(() => listFlags(data, today, isUnlocked), [data, today, isUnlocked]);
  const { range, categories, totals } = summary;

  return (
    <>
      <PeriodChips period={period} onSelect={setPeriod} />
      <Headline summary={summary} report={isUnlocked ? report : undefined} />
      <MissingRatesNotice count={totals.missingRateCount} filter={{ range }} />
      <SortOffer period={range} />
      <MemberSpendingSection range={range} scope="all" />
      <FlagSection flags={flags} />
      <SectionHeader
        title={t('insights.ranking.title')}
        action={{ label: t('insights.merchants.title'), onPress: () => navigation.navigate('Merchants', { period }) }}
      />
      <RowGroup>
        {categories.map((entry) => (
          <CategoryRankRow key={entry.categoryId} entry={entry} filter={{ range }} />
        ))}
        {categories.length === 0 && (
          <ItemRow
            icon={ChartPie}
            tint="neutral"
            title={t('insights.ranking.emptyTitle')}
            subtitle={t('insights.ranking.emptyMessage')}
          />
        )}
      </RowGroup>
      {isUnlocked ? <ReportSections summary={summary} report={report} /> : <LockedReport months={report.months} />}
      <RowGroup>
        <ItemRow
          icon={Compass}
          tint="green"
          title={t('insights.coach.title')}
          subtitle={t('insights.coach.link')}
          trailing={!isUnlocked && <ProPill />}
          hasChevron
          onPress={() => navigation.navigate('Coach')}
        />
        {data.normalMerchants.length > 0 && <NormalMerchantsRow />}
      </RowGroup>
    </>
  );
}
