import { listWarranties } from '@safi/core/receipts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { EmptyState, Screen, ScreenList } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useToday } from '../../../session';
import { useAccountData } from '../../../storage';
import { ReminderNotice } from '../components/ReminderNotice';
import { WarrantyCard } from '../components/WarrantyCard';

export function WarrantiesScreen({ navigation }: ScreenProps<'Warranties'>): ReactNode {
  const { t } = useTranslation();
  const warranties = listWarranties(useAccountData(), useToday());

  if (warranties.length === 0) {
    const label = t('receipts.warranty.findPurchase');
    return (
      <Screen title={t('receipts.warranty.listTitle')}>
        <EmptyState
          icon={ShieldCheck}
          tint="green"
          scene="progress"
          title={t('receipts.warranty.emptyTitle')}
          message={t('receipts.warranty.emptyMessage')}
          action={{ label, onPress: () => navigation.navigate('TransactionList', { title: label, kind: 'spending' }) }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('receipts.warranty.listTitle')} isScrollable={false}>
      <ReminderNotice />
      <ScreenList
        data={warranties}
        keyExtractor={({ transaction }) => transaction.id}
        renderItem={({ item }) => <WarrantyCard warranty={item} />}
      />
    </Screen>
  );
}
