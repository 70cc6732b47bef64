import { countDaysInRange } from '@safi/core/calendar';
import type { Trip } from '@safi/core/records';
import { getLocalizedCurrencyName } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { TripCardHeader } from './TripCardHeader';

/** Summarizes the form's current values. */
export function TripFormPreview({
  trip,
}: {
  trip: Pick<Trip, 'name' | 'startDate' | 'endDate' | 'currency'>;
}): ReactNode {
  const { t, language } = useTranslation();
  const { formatDateRange } = useFormatter();
  return (
    <GradientCard tint="teal" className="gap-4">
      <TripCardHeader name={trip.name.trim() || t('trips.form.unnamed')} details={formatDateRange(trip)} />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title" color="onPrimary">
          {t('common.dates.dayCount', { count: Math.max(countDaysInRange(trip), 0) })}
        </Text>
        <Text variant="callout" color="onPrimary">
          {getLocalizedCurrencyName(trip.currency, language)}
        </Text>
      </View>
    </GradientCard>
  );
}
