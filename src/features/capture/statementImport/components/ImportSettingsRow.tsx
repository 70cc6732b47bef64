import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ImportSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ItemRow
      icon={FileUp}
      tint="teal"
      title={t('statementImport.settingsTitle')}
      subtitle={t('statementImport.settingsHint')}
      hasChevron
      onPress={() => navigation.navigate('Import')}
    />
  );
}
