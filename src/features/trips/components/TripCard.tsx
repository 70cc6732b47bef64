import { countDaysBetween, countDaysInRange } from '@safi/core/calendar';
import type { Trip } from '@safi/core/records';
import type { TripSummary } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, GradientCard, ProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import type { Tint } from '@/theme';
import { TripCardHeader } from './TripCardHeader';

interface TripCardProps {
  trip: Pick<Trip, 'name' | 'startDate' | 'endDate' | 'currency'>;
  summary: Pick<TripSummary, 'total' | 'isTripTotalComplete' | 'missingRates'>;
  onPress?: () => void;
}

export function TripCard({ trip, summary, onPress }: TripCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatDetails, formatMoney } = useFormatter();
  const ledgerCurrency = useAccountData().ledger.currency;
  const dayNumber = countDaysBetween(trip.startDate, useToday()) + 1;
  const dayCount = countDaysInRange(trip);

  function getStatus(): { label: string; tint: Tint; ratio?: number } {
    if (dayNumber < 1) return { label: t('trips.startsIn', { count: 1 - dayNumber }), tint: 'purple' };
    if (dayNumber > dayCount) return { label: t('common.dates.dayCount', { count: dayCount }), tint: 'teal' };
    return { label: t('trips.dayOf', { dayNumber, dayCount }), tint: 'blue', ratio: dayNumber / dayCount };
  }
  const { label, tint, ratio } = getStatus();

  const tripTotal = { amountMinor: summary.total.tripMinor, currency: trip.currency };
  const ledgerTotal = { amountMinor: summary.total.ledgerMinor, currency: ledgerCurrency };
  const primaryTotal = summary.isTripTotalComplete ? tripTotal : ledgerTotal;
  const isRateMissing = summary.missingRates.length > 0;

  return (
    <GradientCard tint={tint} className="gap-4" onPress={onPress}>
      <TripCardHeader name={trip.name} details={formatDetails(formatDateRange(trip), label)} />
      <View>
        <AmountText {...primaryTotal} size="large" color="onPrimary" hasCurrencyLabel />
        {trip.currency !== ledgerCurrency && !isRateMissing && (
          <Text variant="callout" color="onPrimary">
            {formatMoney(ledgerTotal.amountMinor, ledgerTotal.currency)}
          </Text>
        )}
        {isRateMissing && (
          <Text variant="caption" color="onPrimary">
            {t('trips.incompleteTotal')}
          </Text>
        )}
      </View>
      {ratio !== undefined && <ProgressBar ratio={ratio} tint="onPrimary" accessibilityLabel={label} />}
    </GradientCard>
  );
}
