import { FREE_CAPTURE_LIMIT } from '@safi/core/capture';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { Button, EmptyMessage, ItemRow, Notice, ProLockedState, ProPill, RowGroup, Screen } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { usePersonalAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { CreateLedgerSheet } from '../components/list/CreateLedgerSheet';
import { LedgerListItem } from '../components/list/LedgerListItem';
import { SampleLedgerCard } from '../components/list/SampleLedgerCard';
import { useSharedLedgers } from '../hooks/useSharedLedgers';

export function SharedLedgersScreen({ navigation }: ScreenProps<'SharedLedgers'>): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const { ledger: personalLedger } = usePersonalAccountData();
  const { isUnlocked, openPro } = useProFeature('sharedLedger');
  const [isCreating, setIsCreating] = useState(false);
  const sharedLedgers = useSharedLedgers();
  const isEmpty = sharedLedgers.length === 0;
  const introduction = { title: t('sharedLedger.list.emptyTitle'), message: t('sharedLedger.list.emptyMessage') };

  return (
    <Screen
      title={t('sharedLedger.title')}
      onRefresh={syncNow}
      footer={
        isUnlocked && <Button icon={Plus} label={t('sharedLedger.list.create')} onPress={() => setIsCreating(true)} />
      }
    >
      {sharedLedgers.map(({ id }) => (
        <LedgerListItem key={id} ledgerId={id} />
      ))}
      {isEmpty && isUnlocked && <EmptyMessage icon={Users} tint="purple" scene="list" {...introduction} />}
      {isEmpty && !isUnlocked && (
        <ProLockedState
          {...introduction}
          preview={<SampleLedgerCard currency={personalLedger.currency} />}
          onSeePro={openPro}
        />
      )}
      <RowGroup>
        <ItemRow
          icon={Ticket}
          tint="teal"
          title={t('sharedLedger.list.join')}
          subtitle={t('sharedLedger.list.joinHint')}
          hasChevron
          onPress={() => navigation.navigate('JoinLedger')}
        />
        {!isEmpty && !isUnlocked && (
          <ItemRow
            icon={Plus}
            tint="purple"
            title={t('sharedLedger.list.create')}
            trailing={<ProPill />}
            onPress={openPro}
          />
        )}
      </RowGroup>
      <Notice message={t('household.freeMembers', { limit: FREE_CAPTURE_LIMIT })} />
      <Notice icon={Lock} message={t('sharedLedger.list.privacy')} />
      {isCreating && <CreateLedgerSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
