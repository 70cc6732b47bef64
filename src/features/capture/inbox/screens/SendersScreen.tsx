import { listUnlistedSenders } from '@safi/core/capture';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactNode } from 'react';

import { EmptyMessage, Screen, ScreenList, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { usePersonalAccountData } from '@/storage';
import { MutedSenders } from '../components/senders/MutedSenders';
import { SenderCard } from '../components/senders/SenderCard';

export function SendersScreen({ navigation }: ScreenProps<'Senders'>): ReactNode {
  const { t } = useTranslation();
  const data = usePersonalAccountData();
  const senders = useMemo(() => listUnlistedSenders(data), [data]);
  const mutedDecisions = data.senderDecisions.filter(({ status }) => status === 'muted');
  const isEmpty = senders.length === 0 && mutedDecisions.length === 0;

  return (
    <Screen title={t('senders.title')} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyMessage
          icon={ShieldCheck}
          tint="green"
          scene="message"
          title={t('senders.emptyTitle')}
          message={t('senders.emptyMessage')}
          action={{ label: t('inbox.rules.openInbox'), onPress: () => navigation.popTo('ReviewInbox') }}
        />
      ) : (
        <ScreenList
          data={senders}
          keyExtractor={({ sender }) => sender}
          renderItem={({ item }) => <SenderCard key={item.sender} {...item} />}
          ListHeaderComponent={
            <Text variant="callout" color="secondary" className="pb-3">
              {t('senders.message')}
            </Text>
          }
          ListFooterComponent={<MutedSenders decisions={mutedDecisions} />}
        />
      )}
    </Screen>
  );
}
