import { getPurchaseName, type Warranty } from '@safi/core/transactions';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, ItemRow, ProgressBar, StatusPill, Text } from '@/components';
import { useFormatter, useTranslation, type Translator } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';

export const WARRANTY_TINTS = { active: 'green', endingSoon: 'amber', expired: 'neutral' } as const;

const MAX_DISPLAYED_DAY_COUNT = 60;

function formatRemainingTime({ remainingDayCount, remainingMonthCount }: Warranty, t: Translator): string {
  if (remainingDayCount > MAX_DISPLAYED_DAY_COUNT)
    return t('receipts.warranty.monthsLeft', { count: remainingMonthCount });
  if (remainingDayCount > 0) return t('receipts.warranty.daysLeft', { count: remainingDayCount });
  return t('receipts.warranty.lastDay');
}

export function WarrantyCard({ warranty }: { warranty: Warranty }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateWithYear, formatDetails, formatName } = useFormatter();
  const navigation = useAppNavigation();
  const { transaction, endDate, status, remainingRatio } = warranty;
  const { id: transactionId, merchant, localDate, amountMinor, currency } = transaction;
  const name = formatName(getPurchaseName(useAccountData(), transaction));
  const tint = WARRANTY_TINTS[status];
  const isExpired = status === 'expired';
  const remainingLabel = formatRemainingTime(warranty, t);

  return (
    <Card className="mb-3 gap-3" onPress={() => navigation.navigate('TransactionDetail', { transactionId })}>
      <ItemRow
        isFlush
        icon={isExpired ? ShieldOff : ShieldCheck}
        tint={tint}
        title={name}
        subtitle={formatDetails(merchant !== name && merchant, formatDate(localDate, 'short'))}
        trailing={<AmountText amountMinor={amountMinor} currency={currency} fraction="auto" hasCurrencyLabel />}
      />
      {!isExpired && <ProgressBar ratio={remainingRatio} tint={tint} accessibilityLabel={remainingLabel} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption">
          {t(isExpired ? 'receipts.warranty.endedOn' : 'receipts.warranty.until', {
            date: formatDateWithYear(endDate, 'short'),
          })}
        </Text>
        {!isExpired && <StatusPill label={remainingLabel} tint={tint} />}
      </View>
    </Card>
  );
}
