import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';
import { getLayoutKey, planPreviewedImport, planUndoImport, type PastImport } from '@safi/core/capture';

import { requestConfirmation, showToast } from '@/components';
import { waitForRender } from '@/components/waitForRender';
import { createErrorReporter } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { useSetupJob } from '../../setup/setupJob';
import type { ReadyResult } from '../services/createPreviewLoader';
import { addLayout, rememberedLayouts } from '../services/rememberedLayouts';

interface ImportActions {
  pickFile: () => Promise<void>;
  /** Returns to the screen from which the file was opened, and changes no record. */
  closeFile: () => void;
  commitImport: (result: ReadyResult) => Promise<void>;
  /** Opens "Here's your money" over the preview, and changes no record. */
  openSummary: (result: ReadyResult) => Promise<void>;
  confirmUndoImport: (pastImport: PastImport) => Promise<void>;
}

function createCloseFileAction(state: NavigationState): NavigationAction {
  const routes = state.routes.filter(({ name, params }) => name !== 'ImportPreview' && !(name === 'Import' && params));
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export function useImportActions(): ImportActions {
  const { t } = useTranslation();
  const { clock, files, storage } = useServices();
  const navigation = useAppNavigation();
  const store = useRecordStore();

  function closeFile(): void {
    navigation.dispatch(createCloseFileAction);
  }

  async function pickFile(): Promise<void> {
    const file = await files.pickDocument();
    if (!file) return;
    closeFile();
    navigation.push('Import', { file });
  }

  async function undoImport(importId: string): Promise<void> {
    showToast({ kind: 'info', message: t('statementImport.history.undoing') });
    await waitForRender();
    await store.commitPersonalChanges((data) => planUndoImport(data, importId, clock.getNow()));
    showToast({ message: t('statementImport.history.undone') });
  }

  async function saveLayout({ table, preview, settings }: ReadyResult): Promise<void> {
    const layout = { walletId: preview.target.wallet.id, layoutKey: getLayoutKey(table), settings };
    // If this write fails, the next import only repeats its questions.
    await rememberedLayouts
      .updateValue(storage, store.userId, (layouts) => addLayout(layouts, layout))
      .catch(createErrorReporter('saveStatementLayout'));
  }

  async function openSummary(result: ReadyResult): Promise<void> {
    await saveLayout(result);
    useSetupJob.setState({ statement: result.preview });
    navigation.navigate('MoneySetup', { hasStatement: true });
  }

  async function commitImport(result: ReadyResult): Promise<void> {
    const { preview } = result;
    await waitForRender();
    await store.commitPersonalChanges((data) => planPreviewedImport(data, preview, clock.getNow()));
    await saveLayout(result);
    closeFile();
    if (preview.newRows.length > 0) navigation.navigate('ReviewInbox');
    showToast({
      message:
        preview.newRows.length > 0
          ? t('statementImport.preview.sent', { count: preview.newRows.length })
          : t('common.states.saved'),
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

  return { pickFile, closeFile, commitImport, openSummary, confirmUndoImport };
}
