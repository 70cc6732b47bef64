import {
  planAppExport,
  planUndoAppExport,
  type AppExport,
  type AppExportPreview,
  type ExportChoices,
} from '@safi/core/capture';

import { requestConfirmation, showToast } from '@/components';
import { waitForRender } from '@/components/waitForRender';
import { useTranslation } from '@/i18n';
import { useRecordStore } from '@/storage';
import { useImportActions } from './useImportActions';

interface ExportActions {
  commitExport: (appExport: AppExport, choices: ExportChoices, preview: AppExportPreview) => Promise<void>;
  confirmUndoExport: (importId: string) => Promise<void>;
}

export function useExportActions(): ExportActions {
  const { t } = useTranslation();
  const { closeFile } = useImportActions();
  const store = useRecordStore();

  async function undoExport(importId: string): Promise<void> {
    showToast({ kind: 'info', message: t('statementImport.history.undoing') });
    await waitForRender();
    await store.commitPersonalChanges((data) => planUndoAppExport(data, importId));
    showToast({ message: t('statementImport.history.undone') });
  }

  return {
    commitExport: async (appExport, choices, { importId, newMovements }) => {
      await waitForRender();
      await store.commitPersonalChanges((data) => planAppExport(data, appExport, choices));
      closeFile();
      showToast({
        message: t('appImport.added', { count: newMovements.length }),
        onUndo: () => undoExport(importId),
      });
    },
    confirmUndoExport: async (importId) => {
      const isConfirmed = await requestConfirmation({
        title: t('statementImport.history.undoTitle'),
        message: t('appImport.undoMessage'),
        confirmLabel: t('statementImport.history.undo'),
        isDestructive: true,
      });
      if (isConfirmed) await undoExport(importId);
    },
  };
}
