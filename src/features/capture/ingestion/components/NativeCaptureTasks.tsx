import { useIsRestoring } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';

import { showToast } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { createDeepLinkUrl } from '@/navigation/deepLinks';
import { subscribeToForeground } from '@/services/appLifecycle';
import type { CaptureSettings } from '@/services/bankCapture';
import { useServices } from '@/services/services';
import { usePersonalAccountData } from '@/storage';
import { buildMessageFilters } from '../buildMessageFilters';
import { drainQueue } from '../drainQueue';
import { refreshCaptureAccess } from '../hooks/useCaptureAccess';
import { useCaptureChoices } from '../hooks/useCaptureChoices';
import { useIngestContext } from '../hooks/useIngestContext';
import { scanRecentTexts } from '../scanRecentTexts';

/** Returns undefined until the user's choices are loaded. */
function useCaptureSettings(): CaptureSettings | undefined {
  const { t } = useTranslation();
  const { platform } = useServices().deviceInfo;
  const { profile, wallets } = usePersonalAccountData();
  const { id: accountId, country } = profile;
  const { choices, isLoaded } = useCaptureChoices();

  return useMemo(() => {
    if (!isLoaded) return undefined;
    const banner = {
      title: t('captureSetup.banner.title'),
      body: t('captureSetup.banner.body'),
      url: createDeepLinkUrl({ target: 'inbox' }),
      channelName: t('reminders.channels.captures'),
    };
    return { accountId, banner, ...buildMessageFilters({ platform, country, wallets, choices }) };
  }, [isLoaded, t, accountId, platform, country, wallets, choices]);
}

/** Passes the settings to native code, and ingests its queue: on start, on foreground and on arrival. */
export function NativeCaptureTasks(): ReactNode {
  const { t } = useTranslation();
  const { appLifecycle, bankCapture, storage } = useServices();
  const context = useIngestContext();
  const settings = useCaptureSettings();
  const isRestoringPatterns = useIsRestoring();
  const savedSettings = useRef<CaptureSettings>(undefined);
  const [mutex] = useState(() => new Mutex());

  async function synchronizeCapture(): Promise<void> {
    // After sign-out, saving the settings would enable capture again.
    if (!settings || context.store.isClosed()) return;
    if (savedSettings.current !== settings) await bankCapture.saveSettings(settings);
    savedSettings.current = settings;

    await refreshCaptureAccess(bankCapture);
    const { failedCount } = await drainQueue(context, bankCapture.queue);
    if (failedCount > 0) showFailure();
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
