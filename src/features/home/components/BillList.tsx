import { countDaysBetween } from '@safi/core/calendar';
import type { Bill } from '@safi/core/plans';
import { getCategory } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, CategoryAvatar, ItemRow, RowGroup, Span, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { BILL_KIND_DISPLAYS } from '../billKinds';
import { openRoute } from '../stackRoute';

const WEEK_DAY_COUNT = 7;

export function BillRow({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDay, formatDetails, formatWeekday } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const { kind, dueDate, sequence, currency, minimumMinor, isEstimate } = bill;
  const { icon, tint, getRoute } = BILL_KIND_DISPLAYS[kind];
  const dayOffset = countDaysBetween(useToday(), dueDate);
  const isOverdue = dayOffset < 0;

  function formatDueDate(): string {
    if (isOverdue) return t('home.bills.overdueSince', { date: formatDate(dueDate, 'short') });
    return dayOffset > 1 && dayOffset < WEEK_DAY_COUNT ? formatWeekday(dueDate) : formatDay(dueDate, 'long');
  }

  const sequenceKey = kind === 'circle' ? 'home.bills.circleSequence' : 'home.bills.installmentSequence';
  const details = formatDetails(
    formatDueDate(),
    sequence && t(sequenceKey, { number: sequence.number, total: sequence.count }),
    minimumMinor !== undefined && t('cards.bill.minimum', { amount: formatAmount(minimumMinor, currency) }),
    isEstimate && t('cards.bill.estimate'),
  );

  return (
    <ItemRow
      icon={icon}
      tint={tint}
      leading={<CategoryAvatar category={getCategory(data, bill.categoryId)} />}
      title={bill.name}
      subtitle={isOverdue ? <Span color="warning">{details}</Span> : details}
      onPress={() => openRoute(navigation, getRoute(bill))}
      trailing={
        <View className="items-end">
          <AmountText
            amountMinor={bill.amountMinor}
            currency={currency}
            hasCurrencyLabel={currency !== data.ledger.currency}
          />
          {bill.ledgerMinor === undefined && (
            <Text variant="caption" weight="semibold" color="warning">
              {t('home.bills.notCounted')}
            </Text>
          )}
        </View>
      }
    />
  );
}

export function BillList({ bills }: { bills: readonly Bill[] }): ReactNode {
  return (
    <RowGroup>
      {bills.map((bill) => (
        <BillRow key={`${bill.kind} ${bill.sourceId} ${bill.dueDate}`} bill={bill} />
      ))}
    </RowGroup>
  );
}
