import type { Trip } from '@safi/core/records';
import { suggestTripTransactions, type TripSummary } from '@safi/core/transactions';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';

import { ItemRow, Notice, RowGroup } from '@/components';
import { useProFeature } from '@/features/account';
import { RateSheet } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { SuggestionSheet } from './SuggestionSheet';

/** Shows what the trip's total lacks: exchange rates and suggested transactions. */
export function TripNotices({ trip, summary }: { trip: Trip; summary: TripSummary }): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked } = useProFeature('trips');
  const data = useAccountData();
  const [openSheet, setOpenSheet] = useState<'rate' | 'suggestions'>();
  const suggestions = isUnlocked ? suggestTripTransactions(data, trip) : [];
  const [missingRate] = summary.missingRates;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      {missingRate && (
        <Notice
          tint="amber"
          icon={CircleAlert}
          title={t('trips.missingRateTitle', { count: summary.missingRates.length })}
          message={t('trips.missingRate')}
          action={{ label: t('transactions.detail.enterRate'), onPress: () => setOpenSheet('rate') }}
        />
      )}
      {suggestions.length > 0 && (
        <RowGroup>
          <ItemRow
            icon={ListChecks}
            tint="blue"
            title={t('trips.suggestions.title')}
            subtitle={t('transactions.list.count', { count: suggestions.length })}
            hasChevron
            onPress={() => setOpenSheet('suggestions')}
          />
        </RowGroup>
      )}
      {openSheet === 'rate' && missingRate && <RateSheet {...missingRate} onClose={closeSheet} />}
      {openSheet === 'suggestions' && (
        <SuggestionSheet tripId={trip.id} suggestions={suggestions} onClose={closeSheet} />
      )}
    </>
  );
}
