import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function SharedLedgersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ItemRow
      icon={Users}
      tint="purple"
      title={t('sharedLedger.title')}
      subtitle={t('sharedLedger.settingsHint')}
      hasChevron
      onPress={() => navigation.navigate('SharedLedgers')}
    />
  );
}
