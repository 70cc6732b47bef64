import { listWarranties } from '@safi/core/transactions';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyMessage, IconButton, Screen, ScreenList } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { ReminderNotice } from '../components/ReminderNotice';
import { WarrantyCard } from '../components/WarrantyCard';

export function WarrantiesScreen({ navigation }: ScreenProps<'Warranties'>): ReactNode {
  const { t } = useTranslation();
  const warranties = listWarranties(useAccountData(), useToday());

  function openPurchases(): void {
    navigation.navigate('TransactionList', { title: t('receipts.warranty.findPurchase'), kind: 'spending' });
  }

  if (warranties.length === 0) {
    return (
      <Screen title={t('receipts.warranty.listTitle')}>
        <EmptyMessage
          icon={ShieldCheck}
          tint="green"
          scene="progress"
          title={t('receipts.warranty.emptyTitle')}
          message={t('receipts.warranty.emptyMessage')}
          action={{ label: t('receipts.warranty.findPurchase'), onPress: openPurchases }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('receipts.warranty.listTitle')}
      isScrollable={false}
      actions={<IconButton icon={Plus} accessibilityLabel={t('receipts.warranty.add')} onPress={openPurchases} />}
    >
      <ScreenList
        data={warranties}
        ListHeaderComponent={
          <View className="pb-3">
            <ReminderNotice />
          </View>
        }
        keyExtractor={({ transaction }) => transaction.id}
        renderItem={({ item }) => <WarrantyCard warranty={item} />}
      />
    </Screen>
  );
}
