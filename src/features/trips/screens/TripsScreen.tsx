import { isLedgerOwner } from '@safi/core/ledger';
import { getTripSummary, listTrips } from '@safi/core/transactions';
import Crown from 'lucide-react-native/icons/crown';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EmptyMessage, IconButton, Notice, Screen } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAccountData } from '@/storage';
import { TripCard } from '../components/TripCard';
import { TripsLockedState } from '../components/TripsLockedState';

export function TripsScreen({ navigation }: ScreenProps<'Trips'>): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked, openPro } = useProFeature('trips');
  const data = useAccountData();
  const trips = listTrips(data);
  const isOwner = isLedgerOwner(data);
  const openForm = (): void => navigation.navigate('TripForm');

  if (trips.length === 0) {
    return (
      <Screen title={t('trips.title')}>
        {isOwner && !isUnlocked ? (
          <TripsLockedState />
        ) : (
          <EmptyMessage
            icon={Plane}
            tint="teal"
            scene="calendar"
            title={t('trips.emptyTitle')}
            message={t(isOwner ? 'trips.emptyMessage' : 'trips.ownerOnly')}
            action={isOwner ? { label: t('trips.create'), onPress: openForm, variant: 'primary' } : undefined}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('trips.title')}
      actions={
        isOwner && isUnlocked && <IconButton icon={Plus} accessibilityLabel={t('trips.create')} onPress={openForm} />
      }
    >
      {!isUnlocked && (
        <Notice
          tint="amber"
          icon={Crown}
          message={t('trips.lapsed')}
          action={{ label: t('common.actions.seePro'), onPress: openPro }}
        />
      )}
      {trips.map((trip) => (
        <TripCard
          key={trip.id}
          trip={trip}
          summary={getTripSummary(data, trip)}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      ))}
    </Screen>
  );
}
