import { isLedgerOwner } from '@safi/core/ledger';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Button, EmptyMessage, Notice, Screen } from '@/components';
import { AccountNotices } from '@/features/account';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAccountData, useLedgerData } from '@/storage';
import { useSyncNow } from '@/sync';
import { ExcludedSection } from '../components/detail/ExcludedSection';
import { ExitButton } from '../components/detail/ExitButton';
import { InvitesSection } from '../components/detail/InvitesSection';
import { RecentSection } from '../components/detail/RecentSection';
import { SettingsSection } from '../components/detail/SettingsSection';
import { SpendingCard } from '../components/detail/SpendingCard';
import { SpendingSection } from '../components/detail/SpendingSection';
import { InviteButton } from '../components/invite/InviteButton';
import { useOpenLedger } from '../hooks/useOpenLedger';
import { HouseholdQuestionCard } from '../household/HouseholdQuestionCard';
import { SharingSection } from '../household/SharingSection';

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
      title={data.ledger.name}
      actions={isLedgerOwner(data) && <InviteButton ledger={data.ledger} />}
      onRefresh={syncNow}
      footer={!isActive && <Button label={t('sharedLedger.detail.open')} onPress={() => openLedger(ledgerId)} />}
    >
      <SpendingCard data={data} />
      <HouseholdQuestionCard data={data} />
      <SharingSection data={data} />
      <RecentSection data={data} />
      <SpendingSection data={data} />
      <ExcludedSection data={data} />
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
