import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSyncStatus } from '@/sync';
import { DateCorrectionNotice } from '../dateCorrection/DateCorrectionNotice';
import { useSyncState } from '../hooks/useSyncSummary';
import { ReplacedDeviceCard } from './ReplacedDeviceCard';
import { SignInAgainSheet } from './SignInAgainSheet';
import { StorageNotices } from './StorageNotices';

/** The backup and storage problems that need the user. Each is a direct child of the parent's column. */
export function AccountNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncState = useSyncState();
  const { refusedRecords } = useSyncStatus();
  const [isSignInOpen, setIsSignInOpen] = useState(false);

  return (
    <>
      {syncState === 'signInExpired' && (
        <Notice
          tint="amber"
          icon={KeyRound}
          title={t('account.sync.states.signInExpired.title')}
          message={t('account.sync.states.signInExpired.message')}
          action={{ label: t('account.signInAgain.action'), onPress: () => setIsSignInOpen(true) }}
        />
      )}
      <StorageNotices />
      <DateCorrectionNotice />
      {refusedRecords.length > 0 && (
        <Notice
          tint="amber"
          message={t('account.sync.refusedCount', { count: refusedRecords.length })}
          action={{ label: t('account.sync.seeRefused'), onPress: () => navigation.navigate('SyncStatus') }}
        />
      )}
      <ReplacedDeviceCard />
      <SignInAgainSheet isOpen={isSignInOpen} onClose={() => setIsSignInOpen(false)} />
    </>
  );
}
