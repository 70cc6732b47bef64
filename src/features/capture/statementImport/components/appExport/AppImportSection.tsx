import { APP_LAYOUTS, listAppImports } from '@safi/core/capture';
import Layers from 'lucide-react-native/icons/layers';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactNode } from 'react';

import { IconButton, ItemRow, RowGroup } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import { useExportActions } from '../../hooks/useExportActions';
import { useImportActions } from '../../hooks/useImportActions';

/** Offers to import another app's export, and lists those that were imported. */
export function AppImportSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatDetails } = useFormatter();
  const { pickFile } = useImportActions();
  const { confirmUndoExport } = useExportActions();
  const data = usePersonalAccountData();
  const imports = useMemo(() => listAppImports(data), [data]);

  return (
    <RowGroup>
      <ItemRow
        icon={Layers}
        tint="teal"
        title={t('appImport.title')}
        subtitle={t('appImport.hint')}
        hasChevron
        onPress={pickFile}
      />
      {imports.map(({ importId, appId, range, transactionCount }) => (
        <ItemRow
          key={importId}
          icon={PackageCheck}
          tint="green"
          title={
            appId ? t('appImport.fromApp', { appName: APP_LAYOUTS[appId].appName }) : t('statementImport.fromFile')
          }
          subtitle={formatDetails(
            t('statementImport.preview.transactionCount', { count: transactionCount }),
            formatDateRange(range),
          )}
          control={
            <IconButton
              icon={Undo2}
              accessibilityLabel={t('statementImport.history.undo')}
              onPress={() => confirmUndoExport(importId)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
