import { countDaysBetween } from '@safi/core/calendar';
import type { Trip } from '@safi/core/records';
import { countTripDays, type TripAmounts } from '@safi/core/trips';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard, Icon, MoneyText, ProgressBar, Text } from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';
import { useToday } from '../../../session';
import { useAccountData } from '../../../storage';
import type { Tint } from '../../../theme';

interface TripCardProps {
  trip: Pick<Trip, 'name' | 'startDate' | 'endDate' | 'currency'>;
  total: TripAmounts;
  hasMissingRate?: boolean;
  onPress?: () => void;
}

export function TripCard({ trip, total, hasMissingRate, onPress }: TripCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatDetails, formatMoney } = useFormatter();
  const ledgerCurrency = useAccountData().ledger.currency;
  const dayNumber = countDaysBetween(trip.startDate, useToday()) + 1;
  const dayCount = countTripDays(trip);

  function getStatus(): { label: string; tint: Tint; ratio?: number } {
    if (dayNumber < 1) return { label: t('trips.startsIn', { count: 1 - dayNumber }), tint: 'purple' };
    if (dayNumber > dayCount) return { label: t('common.dates.dayCount', { count: dayCount }), tint: 'teal' };
    return { label: t('trips.dayOf', { dayNumber, dayCount }), tint: 'blue', ratio: dayNumber / dayCount };
  }
  const { label, tint, ratio } = getStatus();

  return (
    <GradientCard tint={tint} className="gap-4" onPress={onPress}>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="heading" color="onPrimary" numberOfLines={2}>
            {trip.name}
          </Text>
          <Text variant="caption" color="onPrimary">
            {formatDetails(formatDateRange(trip), label)}
          </Text>
        </View>
        <Icon icon={Plane} size={24} color="onPrimary" />
      </View>
      <View>
        <MoneyText
          amountMinor={total.tripMinor}
          currency={trip.currency}
          size="large"
          color="onPrimary"
          hasCurrencyLabel
        />
        {trip.currency !== ledgerCurrency && (
          <Text variant="callout" color="onPrimary">
            {formatMoney(total.ledgerMinor, ledgerCurrency)}
          </Text>
        )}
        {hasMissingRate && (
          <Text variant="caption" color="onPrimary">
            {t('trips.incompleteTotal')}
          </Text>
        )}
      </View>
      {ratio !== undefined && <ProgressBar ratio={ratio} tint="onPrimary" accessibilityLabel={label} />}
    </GradientCard>
  );
}
