import { isLedgerOwner } from '@safi/core/ledger';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Button, EmptyMessage, Notice, Screen } from '@/components';
import { AccountNotices } from '@/features/account';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAccountData, useLedgerData } from '@/storage';
import { useSyncNow } from '@/sync';
import { ExitButton } from '../components/detail/ExitButton';
import { InvitesSection } from '../components/detail/InvitesSection';
import { SettingsSection } from '../components/detail/SettingsSection';
import { SpendingSection } from '../components/detail/SpendingSection';
import { useOpenLedger } from '../hooks/useOpenLedger';

export function SharedLedgerDetailScreen({ route }: ScreenProps<'SharedLedgerDetail'>): ReactNode {
  const { t } = useTranslation();
  const { ledgerId } = route.params;
  const data = useLedgerData(ledgerId);
  const isActive = useAccountData().ledger.id === ledgerId;
  const syncNow = useSyncNow();
  const openLedger = useOpenLedger();

  if (!data) {
    return (
      <Screen title={t('sharedLedger.detail.title')}>
        <AccountNotices />
        <EmptyMessage
          icon={Users}
          tint="purple"
          title={t('sharedLedger.detail.missingTitle')}
          message={t('sharedLedger.detail.missingMessage')}
          action={{ label: t('common.actions.retry'), onPress: syncNow }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('sharedLedger.detail.title')}
      onRefresh={syncNow}
      footer={!isActive && <Button label={t('sharedLedger.detail.open')} onPress={() => openLedger(ledgerId)} />}
    >
      <SpendingSection data={data} isActive={isActive} />
      {isLedgerOwner(data) ? (
        <>
          <InvitesSection ledger={data.ledger} />
          <SettingsSection ledger={data.ledger} />
        </>
      ) : (
        <Notice message={t('sharedLedger.detail.memberHint')} />
      )}
      <ExitButton data={data} />
    </Screen>
  );
}
