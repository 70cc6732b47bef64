import { addDays } from '@safi/core/calendar';
import type { ReactNode } from 'react';

import { ProLockedState } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { TripCard } from './TripCard';

const SAMPLE_SUMMARY = {
  total: { tripMinor: 842_000, ledgerMinor: 842_000 },
  isTripTotalComplete: true,
  missingRates: [],
};

export function TripsLockedState(): ReactNode {
  const { t } = useTranslation();
  const { openPro } = useProFeature('trips');
  const { currency } = useAccountData().ledger;
  const today = useToday();
  const sampleTrip = {
    name: t('trips.sampleName'),
    startDate: addDays(today, -3),
    endDate: addDays(today, 3),
    currency,
  };
  return (
    <ProLockedState
      title={t('trips.emptyTitle')}
      message={t('trips.emptyMessage')}
      preview={<TripCard trip={sampleTrip} summary={SAMPLE_SUMMARY} />}
      onSeePro={openPro}
    />
  );
}
