import { useIsRestoring } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { showToast } from '@/components';
import { createErrorReporter, reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { subscribeToForeground } from '@/services/appLifecycle';
import type { CaptureSettings } from '@/services/bankCapture';
import { useServices } from '@/services/services';
import { usePersonalAccountData } from '@/storage';
import { captureChoices } from '../captureChoices';
import { drainQueue } from '../drainQueue';
import { connectNotificationListener, refreshCaptureAccess } from '../hooks/useCaptureAccess';
import { useCaptureSettings } from '../hooks/useCaptureSettings';
import { useIngestContext } from '../hooks/useIngestContext';
import { scanRecentTexts } from '../scanRecentTexts';

/** Passes the settings to native code, and ingests its queue: on start, on foreground and on arrival. */
export function NativeCaptureTasks(): ReactNode {
  const { t } = useTranslation();
  const { appLifecycle, bankCapture, storage } = useServices();
  const context = useIngestContext();
  const settings = useCaptureSettings(usePersonalAccountData());
  const isRestoringPatterns = useIsRestoring();
  const savedSettings = useRef<CaptureSettings>(undefined);
  const [mutex] = useState(() => new Mutex());

  async function synchronizeCapture(): Promise<void> {
    // After sign-out, saving the settings would enable capture again.
    if (!settings || context.store.isClosed()) return;
    if (savedSettings.current !== settings) await bankCapture.saveSettings(settings);
    savedSettings.current = settings;

    await refreshCaptureAccess(bankCapture);
    connectNotificationListener(bankCapture).catch(createErrorReporter('connectNotificationListener'));
    const { failedCount, emptyRunAt } = await drainQueue(context, bankCapture.queue);
    if (failedCount > 0) showFailure();
    if (emptyRunAt !== undefined && !context.store.isClosed())
      await captureChoices.updateValue(storage, context.store.userId, (choices) => ({ ...choices, emptyRunAt }));
    if (bankCapture.sms) await scanRecentTexts(context, bankCapture.sms, storage);
  }

  function showFailure(): void {
    if (!context.store.isClosed()) showToast({ kind: 'error', message: t('captureSetup.saveFailed') });
  }

  const scheduleSynchronization = useEffectEvent(() => {
    mutex.runExclusive(synchronizeCapture).catch((error: unknown) => {
      reportError('synchronizeCapture', error);
      showFailure();
    });
  });

  useEffect(() => {
    if (isRestoringPatterns) return;
    scheduleSynchronization();
    const unsubscribeFromArrivals = bankCapture.subscribeToArrivals(() => scheduleSynchronization());
    const unsubscribeFromForeground = subscribeToForeground(appLifecycle, () => scheduleSynchronization());
    return () => {
      unsubscribeFromArrivals();
      unsubscribeFromForeground();
    };
  }, [appLifecycle, bankCapture, isRestoringPatterns, settings]);

  return null;
}
