import { countDaysInRange } from '@safi/core/calendar';
import type { Report, Summary } from '@safi/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmphasizedText, LineChart, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { MonthlyBars } from './MonthlyBars';

interface HeadlineProps {
  summary: Summary;
  /** Absent on the free plan. */
  report?: Report;
}

function SpendingChart({ summary, report, sentence }: Required<HeadlineProps> & { sentence: string }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const { currency } = useAccountData().ledger;
  const { range } = summary;
  const { curves, months } = report;
  if (!curves)
    return (
      <MonthlyBars
        name={t('insights.cashFlow.spent')}
        months={months.map((month) => ({ range: month.range, amountMinor: month.spentMinor }))}
      />
    );

  const previousValues = curves.previous.map(({ spentMinor }) => spentMinor);
  // The end label is drawn under the marker, where it would cross a lower curve.
  const isAbovePrevious = (report.comparison?.changeMinor ?? 0) > 0;
  return (
    <LineChart
      accessibilityLabel={sentence}
      points={curves.current.map(({ date, spentMinor }) => ({
        label: formatDate(date, 'short'),
        value: spentMinor,
        valueLabel: formatAmount(spentMinor, currency),
      }))}
      comparison={
        previousValues.length > 0 ? { name: t('insights.headline.previousMonth'), values: previousValues } : undefined
      }
      positionCount={countDaysInRange(range)}
      axisLabels={[formatDate(range.startDate, 'short'), formatDate(range.endDate, 'short')]}
      height={124}
      hasEndLabel={!isAbovePrevious}
    />
  );
}

export function Headline({ summary, report }: HeadlineProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDateRange, formatDetails } = useFormatter();
  const { currency } = useAccountData().ledger;
  const { period, range, totals } = summary;
  const changeMinor = report?.comparison?.changeMinor ?? 0;
  const hasChange = changeMinor !== 0;

  const total = formatMoney(totals.spentMinor, currency);
  const change = t(changeMinor > 0 ? 'insights.headline.more' : 'insights.headline.less', {
    amount: formatMoney(changeMinor, currency, { sign: 'never' }),
  });
  const changeColor = changeMinor > 0 ? 'warning' : 'income';
  const sentence = hasChange
    ? t('insights.headline.change', { change, earlier: t(`insights.headline.earlier.${period}`) })
    : t('insights.headline.spent', { amount: total, period: t(`insights.headline.periods.${period}`) });

  return (
    <View className="gap-3">
      <View className="gap-1">
        <EmphasizedText
          variant="heading"
          text={sentence}
          emphasis={hasChange ? change : total}
          emphasisColor={hasChange ? changeColor : 'link'}
        />
        <Text variant="caption">
          {formatDetails(
            formatDateRange(range),
            hasChange ? t('insights.headline.rangeTotal', { amount: total }) : undefined,
          )}
        </Text>
      </View>
      {report && <SpendingChart key={period} summary={summary} report={report} sentence={sentence} />}
      {report && !report.comparison && <Text variant="caption">{t('insights.headline.shortHistory')}</Text>}
    </View>
  );
}
