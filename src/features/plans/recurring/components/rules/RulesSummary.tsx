import { getMonthlyRuleTotals } from '@safi/core/plans';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, Divider, FontScaleLimit, StatusPill, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { DueCalendar } from './DueCalendar';

export function RulesSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const data = useAccountData();
  const { expenseMinor, expenseRatio, isRateMissing } = getMonthlyRuleTotals(data, useToday());

  return (
    <Card className="gap-3">
      <View>
        <Text variant="caption">{t('recurring.rules.monthlyBills')}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AmountText
            amountMinor={expenseMinor}
            currency={data.ledger.currency}
            size="large"
            fraction="auto"
            hasCurrencyLabel
            isAnimated
          />
          {expenseRatio !== undefined && (
            <StatusPill
              tint={expenseRatio > 1 ? 'red' : 'blue'}
              label={t('recurring.rules.incomeShare', { percent: formatPercent(expenseRatio) })}
            />
          )}
        </View>
        {isRateMissing && (
          <Text variant="caption" color="warning">
            {t('recurring.rateMissing')}
          </Text>
        )}
      </View>
      <Divider />
      <FontScaleLimit maxScale={1.1}>
        <DueCalendar />
      </FontScaleLimit>
    </Card>
  );
}
