import { getInstallmentCommitment, type MonthCommitment } from '@safi/core/plans';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, BarChart, Card, EmphasizedText, FontScaleLimit, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';

const MAX_SHARE_FONT_SCALE = 1.2;

function CommitmentSentence({ commitment, currency }: { commitment: MonthCommitment; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatPercent } = useFormatter();
  const month = formatMonth(commitment.month, 'long');
  if (commitment.incomeRatio === undefined) {
    const amount = formatMoney(commitment.amountMinor, currency);
    return (
      <EmphasizedText
        variant="callout"
        text={t('installments.commitment.amount', { amount, month })}
        emphasis={amount}
      />
    );
  }
  const percent = formatPercent(commitment.incomeRatio);
  return (
    <EmphasizedText
      variant="callout"
      text={t('installments.commitment.share', { percent, month })}
      emphasis={percent}
    />
  );
}

/** One percentage under each bar of the chart. */
function IncomeShares({ months }: { months: MonthCommitment[] }): ReactNode {
  const { formatPercent } = useFormatter();
  return (
    <FontScaleLimit maxScale={MAX_SHARE_FONT_SCALE}>
      <View className="flex-row">
        {months.map(({ month, incomeRatio = 0 }) => (
          <Text key={month} variant="caption" weight="semibold" color="foreground" align="center" className="flex-1">
            {formatPercent(incomeRatio)}
          </Text>
        ))}
      </View>
    </FontScaleLimit>
  );
}

/** What is left on all plans, and what they take in each of the coming months. */
export function CommitmentCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatMoney, formatMonth } = useFormatter();
  const data = useAccountData();
  const { currency } = data.ledger;
  const { remainingMinor, monthlyIncomeMinor, months, endMonth, isRateMissing } = getInstallmentCommitment(
    data,
    useToday(),
  );
  const firstCommitment = months.find(({ amountMinor }) => amountMinor > 0);
  const groups = months.map(({ month, amountMinor }) => ({
    label: formatMonth(month, 'short'),
    values: [amountMinor],
    valueLabel: formatMoney(amountMinor, currency),
  }));

  return (
    <Card className="gap-3">
      <View>
        <Text variant="caption">{t('installments.remaining')}</Text>
        <AmountText amountMinor={remainingMinor} currency={currency} size="large" hasCurrencyLabel isAnimated />
        {firstCommitment && <CommitmentSentence commitment={firstCommitment} currency={currency} />}
        {endMonth !== undefined && (
          <EmphasizedText
            variant="callout"
            text={t('installments.commitment.until', { month: formatMonth(endMonth) })}
            emphasis={formatMonth(endMonth)}
          />
        )}
      </View>
      {firstCommitment && (
        <>
          <View>
            <BarChart
              groups={groups}
              series={[{ name: t('installments.title'), tint: 'orange' }]}
              height={84}
              accessibilityLabel={formatDetails(...groups.map(({ label, valueLabel }) => `${label} ${valueLabel}`))}
            />
            {monthlyIncomeMinor > 0 && <IncomeShares months={months} />}
          </View>
          <Text variant="caption">
            {monthlyIncomeMinor > 0
              ? t('installments.commitment.incomeBasis', { amount: formatMoney(monthlyIncomeMinor, currency) })
              : t('installments.commitment.noIncome')}
          </Text>
        </>
      )}
      {isRateMissing && (
        <Text variant="caption" color="warning">
          {t('installments.commitment.rateMissing')}
        </Text>
      )}
    </Card>
  );
}
