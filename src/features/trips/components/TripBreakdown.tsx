import { countDaysBetween } from '@safi/core/calendar';
import type { Trip } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import { getDailySpending, type TripGroup, type TripSummary } from '@safi/core/transactions';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import {
  AmountText,
  BarChart,
  Card,
  CategoryAvatar,
  ItemRow,
  KeyValueRow,
  ProgressBar,
  RowGroup,
  SectionHeader,
  Text,
  useIsStacked,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';

type GroupRowProps = ComponentProps<typeof ItemRow> & { group: TripGroup; currency: string };

function GroupRow({ group, currency, ...rowProps }: GroupRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatter();
  const ledgerCurrency = useAccountData().ledger.currency;
  const isStacked = useIsStacked();
  const { tripMinor, ledgerMinor, transactionIds } = group;
  return (
    <ItemRow
      {...rowProps}
      trailing={
        <View className={isStacked ? 'items-start' : 'items-end'}>
          {tripMinor === 0 && ledgerMinor !== 0 ? (
            <Text color="warning">{t('trips.noRate')}</Text>
          ) : (
            <AmountText amountMinor={tripMinor} currency={currency} hasCurrencyLabel />
          )}
          {currency !== ledgerCurrency && (
            <Text variant="caption">
              {ledgerMinor === 0 && tripMinor !== 0 ? t('trips.noRate') : formatMoney(ledgerMinor, ledgerCurrency)}
            </Text>
          )}
        </View>
      }
      onPress={() => navigation.navigate('TransactionList', { title: rowProps.title, transactionIds })}
    />
  );
}

export function TripBreakdown({ trip, summary }: { trip: Trip; summary: TripSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatName, formatPercent } = useFormatter();
  const data = useAccountData();
  const { points, averageMinor } = getDailySpending(trip, summary, useToday());
  const average = formatMoney(averageMinor, trip.currency);

  function getDayLabel(date: string): string {
    if (date < trip.startDate) return t('trips.beforeTrip');
    if (date > trip.endDate) return t('trips.afterTrip');
    return t('trips.day', { dayNumber: countDaysBetween(trip.startDate, date) + 1 });
  }

  return (
    <>
      <SectionHeader title={t('trips.byCategory')} />
      <RowGroup>
        {summary.categories.map((group) => {
          const category = getCategory(data, group.key);
          return (
            <GroupRow
              key={group.key}
              group={group}
              currency={trip.currency}
              title={formatName(category)}
              subtitle={formatPercent(group.ratio)}
              leading={<CategoryAvatar category={category} />}
            >
              <ProgressBar ratio={group.ratio} tint={category.tint} accessibilityLabel={formatPercent(group.ratio)} />
            </GroupRow>
          );
        })}
      </RowGroup>
      <SectionHeader title={t('trips.byDay')} />
      {points.length > 1 && averageMinor > 0 && (
        <Card className="gap-3">
          <KeyValueRow isTotal label={t('trips.dailyAverage')} value={average} />
          <BarChart
            groups={points.map(({ date, amountMinor }) => ({
              label: getDayLabel(date),
              values: [amountMinor],
              valueLabel: formatMoney(amountMinor, trip.currency),
            }))}
            series={[{ name: trip.name, tint: 'teal' }]}
            accessibilityLabel={`${t('trips.dailyAverage')}: ${average}`}
          />
        </Card>
      )}
      <RowGroup>
        {summary.days.map((group) => (
          <GroupRow
            key={group.key}
            group={group}
            currency={trip.currency}
            title={formatDate(group.key)}
            subtitle={getDayLabel(group.key)}
          />
        ))}
      </RowGroup>
    </>
  );
}
