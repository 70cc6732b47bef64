import { isWaitingCapture, listArrivedCaptures } from '@safi/core/capture';
import type { Capture } from '@safi/core/records';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';

import { useToastStore } from '@/components/overlays/toastStore';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { isRestoringBackup } from '../backupRestores';
import { findCaptures } from '../storedCaptures';
import { usePostedToast } from './usePostedToast';
import { useWaitingToast } from './useWaitingToast';

/**
 * Collects the captures that arrive, and returns the function that announces them together with `postedCaptures`.
 * The banner is deferred while the app is not active, and while it would replace another Undo.
 */
export function useArrivalBanner(): (postedCaptures: readonly Capture[]) => void {
  const { appLifecycle } = useServices();
  const store = useRecordStore();
  const showPostedToast = usePostedToast();
  const showWaitingToast = useWaitingToast();
  const lifecycleState = useSyncExternalStore(appLifecycle.subscribeToState, appLifecycle.getState);
  const hasUndoToast = useToastStore(({ toast }) => toast?.onUndo !== undefined);
  const postedIds = useRef<string[]>([]);
  const waitingIds = useRef<string[]>([]);

  useEffect(
    () =>
      store.state.subscribe((state, previousState) => {
        if (!state.personalData || !previousState.personalData || isRestoringBackup(store)) return;
        // A capture that syncs in as posted was announced by the device that posted it.
        const isLocalCommit = state.commitCount > previousState.commitCount;
        for (const capture of listArrivedCaptures(previousState.personalData, state.personalData)) {
          if (isWaitingCapture(capture)) waitingIds.current.push(capture.id);
          else if (isLocalCommit) postedIds.current.push(capture.id);
        }
      }),
    [store],
  );

  function announceCaptures(postedCaptures: readonly Capture[]): void {
    for (const { id } of postedCaptures) postedIds.current.push(id);
    if (appLifecycle.getState() !== 'active' || useToastStore.getState().toast?.onUndo) return;
    const posted = findCaptures(store, postedIds.current.splice(0)).filter(({ state }) => state === 'posted');
    const waiting = findCaptures(store, waitingIds.current.splice(0)).filter(isWaitingCapture);
    if (posted.length > 0) showPostedToast(posted, waiting.length);
    else if (waiting.length > 0) showWaitingToast(waiting);
  }

  const announceDeferredCaptures = useEffectEvent(() => announceCaptures([]));
  useEffect(() => announceDeferredCaptures(), [lifecycleState, hasUndoToast]);

  return announceCaptures;
}
