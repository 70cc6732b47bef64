import FileArchive from 'lucide-react-native/icons/file-archive';
import FileOutput from 'lucide-react-native/icons/file-output';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { SyncStatusRow } from '@/features/account';
import { ImportSettingsRow } from '@/features/capture';
import { SharedLedgersRow } from '@/features/sharedLedger';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SettingsGroup } from '../SettingsGroup';

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SettingsGroup title={t('settings.data')}>
      <SyncStatusRow />
      <SharedLedgersRow />
      <ImportSettingsRow />
      <ItemRow
        icon={FileOutput}
        tint="rose"
        title={t('dataExport.title')}
        subtitle={t('dataExport.settingsHint')}
        hasChevron
        onPress={() => navigation.navigate('Export')}
      />
      <ItemRow
        icon={FileArchive}
        tint="blue"
        title={t('backup.title')}
        subtitle={t('backup.settingsHint')}
        hasChevron
        onPress={() => navigation.navigate('Backup')}
      />
    </SettingsGroup>
  );
}
