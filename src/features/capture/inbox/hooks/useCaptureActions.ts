import {
  CaptureError,
  isWaitingCapture,
  planAcceptAll,
  planAcceptCaptures,
  planDiscardCaptures,
  planUndoCaptures,
  type CaptureEdits,
} from '@safi/core/capture';

import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { commitCapturePlan, findCaptures } from '../storedCaptures';
import { usePostedToast } from './usePostedToast';

interface CaptureActions {
  /** Resolves to false after showing why the captures were refused. */
  acceptCaptures: (captureIds: readonly string[], edits?: CaptureEdits) => Promise<boolean>;
  acceptConfidentCaptures: () => Promise<void>;
  discardCaptures: (captureIds: readonly string[]) => Promise<void>;
  /** Returns posted or discarded captures to the inbox. */
  restoreCaptures: (captureIds: readonly string[]) => Promise<void>;
}

export function useCaptureActions(): CaptureActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const store = useRecordStore();
  const showPostedToast = usePostedToast();

  async function restoreCaptures(captureIds: readonly string[]): Promise<void> {
    await store.commitPersonalChanges((data) => planUndoCaptures(data, captureIds, clock.getNow()));
  }

  async function acceptCaptures(captureIds: readonly string[], edits?: CaptureEdits): Promise<boolean> {
    if (!findCaptures(store, captureIds).some(isWaitingCapture)) {
      showToast({ message: t('inbox.edit.handledMessage'), kind: 'error' });
      return false;
    }
    try {
      const posted = await commitCapturePlan(store, (data) =>
        planAcceptCaptures(data, captureIds, clock.getNow(), edits),
      );
      if (posted.length > 0) showPostedToast(posted);
      else showToast({ message: t('inbox.toast.merged'), onUndo: () => restoreCaptures(captureIds) });
      return true;
    } catch (error) {
      if (!(error instanceof CaptureError)) throw error;
      showToast({ message: t(`inbox.errors.${error.reason}`), kind: 'error' });
      return false;
    }
  }

  async function acceptConfidentCaptures(): Promise<void> {
    const posted = await commitCapturePlan(store, (data) => planAcceptAll(data, clock.getNow()));
    if (posted.length > 0) showPostedToast(posted);
    else showToast({ message: t('inbox.toast.nothingAdded'), kind: 'info' });
  }

  async function discardCaptures(captureIds: readonly string[]): Promise<void> {
    await store.commitPersonalChanges((data) => planDiscardCaptures(data, captureIds, clock.getNow()));
    showToast({
      message: t('inbox.toast.discarded', { count: captureIds.length }),
      onUndo: () => restoreCaptures(captureIds),
    });
  }

  return { acceptCaptures, acceptConfidentCaptures, discardCaptures, restoreCaptures };
}
