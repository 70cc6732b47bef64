import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ListRow } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useSignOut } from '../../../account/hooks/useSignOut';
import { SettingsGroup } from '../SettingsGroup';

export function AccountGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signOut = useSignOut();

  return (
    <SettingsGroup title={t('settings.account')}>
      <ListRow icon={LogOut} tint="neutral" title={t('account.signOut.action')} onPress={signOut} />
      <ListRow
        icon={Trash}
        tint="red"
        title={t('account.deletion.title')}
        titleColor="danger"
        hasChevron
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
