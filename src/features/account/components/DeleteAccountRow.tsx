import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Trash}
      tint="red"
      title={t('account.deletion.title')}
      titleColor="danger"
      hasChevron
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
