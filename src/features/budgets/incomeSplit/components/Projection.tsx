import { projectSavings, type SplitSettings } from '@safi/core/budgets';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Divider, KeyValueRow, LineChart, Notice, SegmentedControl, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

const HORIZON_YEAR_COUNTS = [5, 10, 20];

interface ProjectionProps {
  monthlyMinor: number;
  currency: string;
  settings: SplitSettings;
}

export function ProjectionChart({
  monthlyMinor,
  currency,
  settings,
  yearCount,
  hasTotals,
}: ProjectionProps & { yearCount: number; hasTotals?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const points = projectSavings({ amountMinor: monthlyMinor, currency }, settings).slice(0, yearCount + 1);
  const endPoint = points[yearCount];
  if (!endPoint) return <Notice tint="amber" message={t('incomeSplit.projection.tooLarge')} />;

  const formatYear = (count: number): string =>
    count === 0 ? t('common.dates.today') : t('incomeSplit.projection.yearCount', { count });
  const caption = t('incomeSplit.projection.caption', { amount: formatMoney(monthlyMinor, currency) });
  return (
    <>
      <View>
        <Text variant="caption">{caption}</Text>
        <AmountText
          amountMinor={endPoint.nominalMinor}
          currency={currency}
          size="large"
          align="start"
          fraction="auto"
          hasCurrencyLabel
          isAnimated
        />
      </View>
      <LineChart
        points={points.map((point) => ({
          label: formatYear(point.yearCount),
          value: point.nominalMinor,
          valueLabel: formatMoney(point.nominalMinor, currency),
        }))}
        comparison={{ name: t('incomeSplit.projection.real'), values: points.map(({ realMinor }) => realMinor) }}
        axisLabels={[formatYear(0), formatYear(yearCount)]}
        accessibilityLabel={`${caption} ${formatMoney(endPoint.nominalMinor, currency)}`}
        tint="green"
        height={130}
        hasArea
      />
      {hasTotals && (
        <View>
          <Divider className="mb-3" />
          <KeyValueRow
            label={t('incomeSplit.projection.deposited')}
            value={formatMoney(endPoint.depositedMinor, currency)}
          />
          <KeyValueRow
            label={t('incomeSplit.projection.realTotal')}
            value={formatMoney(endPoint.realMinor, currency)}
            isTotal
          />
        </View>
      )}
    </>
  );
}

export function Projection(props: ProjectionProps): ReactNode {
  const { t } = useTranslation();
  const [yearCount, setYearCount] = useState(10);
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('incomeSplit.projection.title')}
        options={HORIZON_YEAR_COUNTS.map((count) => ({
          value: count,
          label: t('incomeSplit.projection.yearCount', { count }),
        }))}
        value={yearCount}
        onChange={setYearCount}
      />
      <ProjectionChart {...props} yearCount={yearCount} hasTotals />
    </>
  );
}
