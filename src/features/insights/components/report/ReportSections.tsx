import type { DateRange } from '@safi/core/calendar';
import type { CategoryChange, Report, Summary } from '@safi/core/insights';
import { getCategory } from '@safi/core/reference';
import Percent from 'lucide-react-native/icons/percent';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, CategoryAvatar, ItemRow, RowGroup, SectionHeader, StatusPill, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { MerchantRankRow } from '../RankRows';
import { CashFlowSection } from './CashFlowSection';
import { StorySection } from './StorySection';

const PREVIEW_ROW_COUNT = 4;
/** In a narrower window, the longer pills would wrap under their titles. The sign still shows the direction. */
const MIN_WINDOW_WIDTH_WITH_TREND_ICON = 350;

function ChangeRow({ change, range }: { change: CategoryChange; range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatName } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const isIconHidden = useIsStacked(MIN_WINDOW_WIDTH_WITH_TREND_ICON);
  const { currency } = data.ledger;
  const { categoryId, amountMinor, previousMinor, changeMinor } = change;
  const category = getCategory(data, categoryId);
  const title = formatName(category);
  const isRise = changeMinor > 0;
  const trendIcon = isRise ? TrendingUp : TrendingDown;
  return (
    <ItemRow
      leading={<CategoryAvatar category={category} />}
      title={title}
      subtitle={t('insights.changes.amounts', {
        amount: formatAmount(amountMinor, currency),
        previous: formatAmount(previousMinor, currency),
      })}
      trailing={
        <View>
          <StatusPill
            icon={isIconHidden ? undefined : trendIcon}
            tint={isRise ? 'amber' : 'green'}
            label={formatAmount(changeMinor, currency, { sign: 'always' })}
          />
        </View>
      }
      onPress={() => navigation.navigate('TransactionList', { range, categoryId, title })}
    />
  );
}

function FeesCard({ fees, range }: { fees: Report['fees']; range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const { currency } = useAccountData().ledger;
  const title = t('insights.fees.title');
  return (
    <RowGroup>
      <ItemRow
        icon={Percent}
        tint="neutral"
        title={title}
        subtitle={
          fees.yearMinor === 0
            ? t('insights.fees.none')
            : t('insights.fees.year', { amount: formatMoney(fees.yearMinor, currency) })
        }
        trailing={<AmountText amountMinor={fees.amountMinor} currency={currency} />}
        onPress={() => navigation.navigate('TransactionList', { range, categoryId: 'fees', title })}
      />
    </RowGroup>
  );
}

export function ReportSections({ summary, report }: { summary: Summary; report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { period, range } = summary;
  const changes = report.comparison?.categoryChanges.slice(0, PREVIEW_ROW_COUNT) ?? [];
  const merchants = report.merchants.slice(0, PREVIEW_ROW_COUNT);

  return (
    <>
      <StorySection facts={report.story} />
      <CashFlowSection key={period} cashFlow={report.cashFlow} months={report.months} />
      <FeesCard fees={report.fees} range={range} />
      {changes.length > 0 && (
        <>
          <SectionHeader title={t('insights.changes.title')} />
          <RowGroup>
            {changes.map((change) => (
              <ChangeRow key={change.categoryId} change={change} range={range} />
            ))}
          </RowGroup>
        </>
      )}
      {merchants.length > 0 && (
        <>
          <SectionHeader
            title={t('insights.merchants.top')}
            action={{ label: t('common.actions.seeAll'), onPress: () => navigation.navigate('Merchants', { period }) }}
          />
          <RowGroup>
            {merchants.map((entry) => (
              <MerchantRankRow key={entry.merchantKey} entry={entry} filter={{ range }} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
