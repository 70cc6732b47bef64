import { isLedgerOwner } from '@safi/core/ledger';
import type { Transaction } from '@safi/core/records';
import {
  canChangeTransaction,
  canJoinTrip,
  findPurchaseTrip,
  findTrip,
  listTrips,
  planAssignTrip,
} from '@safi/core/transactions';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, PickerSheet, ProPill, RowGroup, type PickerOption } from '@/components';
import { useProFeature } from '@/features/account';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData, useRecordStore } from '@/storage';

export function TripSection({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const navigation = useAppNavigation();
  const { isUnlocked, openPro } = useProFeature('trips');
  const { commitChanges } = useRecordStore();
  const data = useAccountData();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A refund cannot leave the trip of its purchase.
  const purchaseTrip = findPurchaseTrip(data, transaction);
  const trip = findTrip(data, transaction.tripId) ?? purchaseTrip;
  const canChange = canChangeTransaction(data, transaction);
  const hasTrips = data.trips.length > 0;
  const canAssign = canChange && canJoinTrip(transaction) && (hasTrips || isLedgerOwner(data));
  if (!trip && !canAssign) return null;

  function openTripForm(): void {
    setIsPickerOpen(false);
    navigation.navigate('TripForm', { transactionId: transaction.id });
  }

  function startAssignment(): void {
    if (!isUnlocked) openPro();
    else if (hasTrips) setIsPickerOpen(true);
    else openTripForm();
  }

  async function assignTrip(tripId: string | undefined): Promise<void> {
    await commitChanges((latestData) => planAssignTrip(latestData, [transaction.id], tripId));
    setIsPickerOpen(false);
  }

  const options = (isUnlocked || !trip ? listTrips(data) : [trip]).map((option): PickerOption<string> => ({
    value: option.id,
    label: option.name,
    description: formatDateRange(option),
    icon: Plane,
    tint: 'teal',
  }));
  const canCreateTrip = isUnlocked && isLedgerOwner(data);
  const pickerFooter = (canCreateTrip || trip) && (
    <>
      {canCreateTrip && <Button icon={Plus} variant="tonal" label={t('trips.create')} onPress={openTripForm} />}
      {trip && <Button variant="plain" label={t('trips.unassign')} onPress={() => assignTrip(undefined)} />}
    </>
  );

  return (
    <>
      <RowGroup>
        {trip ? (
          <ItemRow
            icon={Plane}
            tint="teal"
            title={trip.name}
            subtitle={formatDateRange(trip)}
            control={
              canChange && trip !== purchaseTrip ? (
                <Button size="small" variant="tonal" label={t('trips.change')} onPress={() => setIsPickerOpen(true)} />
              ) : undefined
            }
            onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          />
        ) : (
          <ItemRow
            icon={Plane}
            tint="teal"
            title={t('trips.assign')}
            trailing={isUnlocked ? undefined : <ProPill />}
            hasChevron
            onPress={startAssignment}
          />
        )}
      </RowGroup>
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('trips.assign')}
        options={options}
        value={trip?.id}
        onSelect={(tripId) => (tripId === trip?.id ? undefined : assignTrip(tripId))}
        footer={pickerFooter}
      />
    </>
  );
}
