import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';

import { EmptyMessage, ErrorState, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useSession } from '@/session';
import { SignOutLink } from '../components/SignOutLink';

interface StorageErrorScreenProps {
  isNewerFormat: boolean;
  onRetry: () => void;
}

export function StorageErrorScreen({ isNewerFormat, onRetry }: StorageErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { endSession } = useSession();
  // The unopened store may hold unsynced writes, so this sign-out leaves the records on the phone.
  const signOut = (): Promise<void> => endSession('session');

  return (
    <Screen hasOfflineBanner={false} footer={<SignOutLink onPress={signOut} />}>
      {isNewerFormat ? (
        <EmptyMessage
          icon={CircleArrowUp}
          tint="blue"
          scene="progress"
          title={t('account.outdated.title')}
          message={t('account.storageError.newerFormat')}
        />
      ) : (
        <ErrorState
          title={t('account.storageError.title')}
          message={t('account.storageError.message')}
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}
