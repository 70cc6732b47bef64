import type { ReactNode } from 'react';

import { useTranslation } from '../../../../i18n';
import { SyncStatusRow } from '../../../account/components/SyncStatusRow';
import { SharedLedgersRow } from '../../../sharedLedger/components/SharedLedgersRow';
import { ImportSettingsRow } from '../../../statementImport/components/ImportSettingsRow';
import { SettingsGroup } from '../SettingsGroup';

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('settings.data')}>
      <SyncStatusRow />
      <SharedLedgersRow />
      <ImportSettingsRow />
    </SettingsGroup>
  );
}
