import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { Sheet, showToast, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useSession } from '@/session';
import { useSyncNow } from '@/sync';
import { IdentityForm } from '../auth/components/IdentityForm';
import { useSignInAgain } from '../auth/hooks/useSignInAgain';
import type { Identity } from '../auth/identity';
import { DeviceCloudDiagram } from './DeviceCloudDiagram';

/** Renews an expired sign-in without leaving the account, so the outbox stays and uploads. */
export function SignInAgainSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const signInAgain = useSignInAgain();
  const syncNow = useSyncNow();

  async function resumeSync({ credential }: Identity): Promise<void> {
    await signInAgain(credential);
    onClose();
    showToast({ message: t('account.signInAgain.done') });
    void syncNow();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('account.signInAgain.action')} subtitle={user?.email}>
      <DeviceCloudDiagram icon={KeyRound} tint="amber" />
      <Text variant="callout" color="secondary" align="center">
        {t('account.signInAgain.message')}
      </Text>
      <IdentityForm submitLabel={t('auth.signIn')} onSubmit={resumeSync} />
    </Sheet>
  );
}
