import { isLedgerOwner } from '@safi/core/ledger';
import { findTrip, getTripSummary, planDeleteTrip } from '@safi/core/transactions';
import Luggage from 'lucide-react-native/icons/luggage';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { EmptyMessage, IconButton, RowGroup, Screen, SectionHeader } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { TripBreakdown } from '../components/TripBreakdown';
import { TripBudgetRows } from '../components/TripBudgetRows';
import { TripCard } from '../components/TripCard';
import { TripNotices } from '../components/TripNotices';

const RECENT_TRANSACTION_COUNT = 5;

export function TripDetailScreen({ route, navigation }: ScreenProps<'TripDetail'>): ReactNode {
  const { t } = useTranslation();
  const commitWithUndo = useUndoableCommit();
  const data = useAccountData();
  const { tripId } = route.params;
  const trip = findTrip(data, tripId);
  if (!trip) {
    return (
      <Screen title={t('trips.detailTitle')}>
        <EmptyMessage icon={Trash2} tint="neutral" title={t('trips.deleted')} message={t('trips.deletedMessage')} />
      </Screen>
    );
  }

  async function deleteTrip(): Promise<void> {
    await commitWithUndo((latestData) => planDeleteTrip(latestData, tripId), t('trips.deleted'));
    navigation.goBack();
  }

  function openSpending(): void {
    navigation.navigate('TransactionList', { title: t('trips.findSpending'), kind: 'spending' });
  }

  const summary = getTripSummary(data, trip);
  const transactionIds = summary.transactions.map(({ id }) => id);
  const actions = isLedgerOwner(data) && (
    <>
      <IconButton
        icon={Pencil}
        accessibilityLabel={t('trips.edit')}
        onPress={() => navigation.navigate('TripForm', { tripId })}
      />
      <IconButton icon={Trash2} accessibilityLabel={t('trips.delete')} onPress={deleteTrip} />
    </>
  );

  return (
    <Screen title={t('trips.detailTitle')} actions={actions}>
      <TripCard trip={trip} summary={summary} />
      <TripBudgetRows trip={trip} summary={summary} />
      <TripNotices trip={trip} summary={summary} />
      {summary.categories.length > 0 && <TripBreakdown trip={trip} summary={summary} />}
      {transactionIds.length === 0 ? (
        <EmptyMessage
          icon={Luggage}
          tint="teal"
          title={t('trips.noSpendingTitle')}
          message={t('trips.noSpendingMessage')}
          action={{ label: t('trips.findSpending'), onPress: openSpending }}
        />
      ) : (
        <>
          <SectionHeader
            title={t('transactions.title')}
            action={{
              label: t('common.actions.seeAll'),
              onPress: () => navigation.navigate('TransactionList', { title: trip.name, transactionIds }),
            }}
          />
          <RowGroup>
            {summary.transactions.slice(0, RECENT_TRANSACTION_COUNT).map((transaction) => (
              <TransactionRow key={transaction.id} transaction={transaction} hasDate />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
