import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ItemRow
      icon={Trash}
      tint="red"
      title={t('account.deletion.title')}
      titleColor="danger"
      hasChevron
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
