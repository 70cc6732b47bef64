import CloudDownload from 'lucide-react-native/icons/cloud-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { EmptyMessage, ErrorState, NeedsConnectionState, ProgressBar, Screen, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useRecordStoreState } from '@/storage';
import { useSyncNow, useSyncStatus } from '@/sync';
import { useTheme } from '@/theme';
import { DeviceCloudDiagram } from '../components/DeviceCloudDiagram';
import { SignInAgainSheet } from '../components/SignInAgainSheet';
import { SignOutLink } from '../components/SignOutLink';
import { useSignOut } from '../hooks/useSignOut';
import { useSyncState } from '../hooks/useSyncSummary';

function RestoreProgress(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const { pulledCount = 0, totalCount = 0 } = useSyncStatus().restoreProgress ?? {};
  // A new account also passes through this screen, and has nothing to restore.
  const step = totalCount > 0 ? 'restoring' : 'checking';
  const title = t(`account.restore.${step}.title`);

  return (
    <View className="grow items-center justify-center px-4">
      <DeviceCloudDiagram icon={CloudDownload} tint="blue" />
      <Text role="heading" variant="heading" align="center" className="mt-6">
        {title}
      </Text>
      <Text variant="callout" color="secondary" align="center" className="mt-1.5 max-w-[300px]">
        {t(`account.restore.${step}.message`)}
      </Text>
      <View className="mt-6 min-h-10 w-full max-w-[260px] gap-2">
        {step === 'restoring' ? (
          <>
            <ProgressBar ratio={pulledCount / totalCount} accessibilityLabel={title} />
            <Text variant="label" align="center">
              {formatPercent(pulledCount / totalCount)}
            </Text>
          </>
        ) : (
          <ActivityIndicator color={colors.link} />
        )}
      </View>
    </View>
  );
}

function RestoreError({ state }: { state: 'failed' | 'stopped' }): ReactNode {
  const { t } = useTranslation();
  const { hasInvalidRecords } = useSyncStatus();
  const hasWriteError = useRecordStoreState((state) => state.hasWriteError);
  const syncNow = useSyncNow();
  const cause = (hasWriteError && 'diskFull') || (hasInvalidRecords && 'outdated') || (`restore.${state}` as const);
  return <ErrorState title={t(`account.${cause}.title`)} message={t(`account.${cause}.message`)} onRetry={syncNow} />;
}

function RestoreContent({ onSignIn }: { onSignIn: () => void }): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const state = useSyncState();

  switch (state) {
    case 'offline':
      return <NeedsConnectionState message={t('account.restore.offline')} onRetry={syncNow} />;
    case 'failed':
    case 'stopped':
      return <RestoreError state={state} />;
    case 'signInExpired':
      return (
        <EmptyMessage
          icon={KeyRound}
          tint="amber"
          title={t('account.restore.signInExpired.title')}
          message={t('account.restore.signInExpired.message')}
          action={{ label: t('account.signInAgain.action'), variant: 'primary', onPress: onSignIn }}
        />
      );
    default:
      return <RestoreProgress />;
  }
}

export function RestoreScreen(): ReactNode {
  const signOut = useSignOut();
  const [isSignInOpen, setIsSignInOpen] = useState(false);
  return (
    <Screen hasOfflineBanner={false} footer={<SignOutLink onPress={signOut} />}>
      <RestoreContent onSignIn={() => setIsSignInOpen(true)} />
      <SignInAgainSheet isOpen={isSignInOpen} onClose={() => setIsSignInOpen(false)} />
    </Screen>
  );
}
