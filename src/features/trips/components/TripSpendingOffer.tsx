import { isDateInRange } from '@safi/core/calendar';
import { suggestTripTransactions } from '@safi/core/transactions';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';

/** During a trip that is kept out of budgets, leads to its spending that still lowers safe-to-spend. */
export function TripSpendingOffer(): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked } = useProFeature('trips');
  const navigation = useAppNavigation();
  const data = useAccountData();
  const today = useToday();
  const trip = data.trips.find((candidate) => candidate.isExcludedFromBudget && isDateInRange(today, candidate));
  if (!trip || !isUnlocked) return null;
  const count = suggestTripTransactions(data, trip).filter(({ isLikely }) => isLikely).length;
  if (count === 0) return null;

  return (
    <RowGroup>
      <ItemRow
        icon={Plane}
        tint="teal"
        title={trip.name}
        subtitle={t('trips.unassigned', { count })}
        hasChevron
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      />
    </RowGroup>
  );
}
