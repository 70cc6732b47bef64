import { planUndoImport } from '@safi/core/captures';
import { getLayoutKey, planPreviewedImport, type PastImport } from '@safi/core/statements';

import { requestConfirmation, showToast } from '../../../components';
import { yieldToEventLoop } from '../../../components/createProgressListener';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useServices } from '../../../services/services';
import { useRecordStore } from '../../../storage';
import { formatCount } from '../formatCount';
import type { ReadyResult } from '../services/createPreviewLoader';
import { addLayout, rememberedLayouts } from '../services/rememberedLayouts';

interface ImportActions {
  pickFile: () => Promise<void>;
  /** Returns to the start of Import, and changes no record. */
  closeFile: () => void;
  commitImport: (result: ReadyResult) => Promise<void>;
  confirmUndoImport: (pastImport: PastImport) => Promise<void>;
}

export function useImportActions(): ImportActions {
  const { t } = useTranslation();
  const { clock, files, storage } = useServices();
  const navigation = useAppNavigation();
  const store = useRecordStore();

  async function pickFile(): Promise<void> {
    const file = await files.pickDocument();
    if (file) navigation.setParams({ file });
  }

  function closeFile(): void {
    navigation.setParams({ file: undefined });
  }

  async function undoImport(importId: string): Promise<void> {
    await store.commitPersonalChanges((data) => planUndoImport(data, importId, clock.getNow()));
    showToast({ message: t('statementImport.history.undone') });
  }

  async function commitImport({ table, preview, settings }: ReadyResult): Promise<void> {
    // A large commit blocks the thread, so the button's spinner renders first.
    await yieldToEventLoop();
    await store.commitPersonalChanges((data) => planPreviewedImport(data, preview, clock.getNow()));
    const layout = { walletId: preview.target.wallet.id, layoutKey: getLayoutKey(table), settings };
    // The rows are saved. If this write fails, the next import only repeats its questions.
    await Promise.allSettled([
      rememberedLayouts.update(storage, store.userId, (layouts) => addLayout(layouts, layout)),
    ]);
    closeFile();
    navigation.navigate('ReviewInbox');
    showToast({
      message: t('statementImport.preview.sent', {
        count: preview.newRows.length,
        total: formatCount(preview.newRows.length),
      }),
      onUndo: () => undoImport(preview.plan.importId),
    });
  }

  async function confirmUndoImport({ importId }: PastImport): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('statementImport.history.undoTitle'),
      message: t('statementImport.history.undoMessage'),
      confirmLabel: t('statementImport.history.undo'),
      isDestructive: true,
    });
    if (isConfirmed) await undoImport(importId);
  }

  return { pickFile, closeFile, commitImport, confirmUndoImport };
}
