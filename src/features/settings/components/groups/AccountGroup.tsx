import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { DeleteAccountRow, useSignOut } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useSession } from '@/session';
import { PasswordRow } from '../PasswordRow';
import { SettingsGroup } from '../SettingsGroup';

export function AccountGroup(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const signOut = useSignOut();

  return (
    <SettingsGroup title={t('settings.account')}>
      {user?.providers.includes('password') && <PasswordRow email={user.email} />}
      <ItemRow icon={LogOut} tint="neutral" title={t('account.signOut.action')} onPress={signOut} />
      <DeleteAccountRow />
    </SettingsGroup>
  );
}
