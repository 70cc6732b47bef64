import type { AccountData } from '@safi/core/records';
import { useMemo } from 'react';

import { useTranslation } from '@/i18n';
import { createDeepLinkUrl } from '@/navigation/deepLinks';
import type { CaptureSettings } from '@/services/bankCapture';
import { useServices } from '@/services/services';
import { buildMessageFilters } from '../buildMessageFilters';
import { useCaptureChoices } from './useCaptureChoices';

/** Returns undefined until the user's choices are loaded. */
export function useCaptureSettings({ profile, wallets, senderDecisions }: AccountData): CaptureSettings | undefined {
  const { t } = useTranslation();
  const { platform } = useServices().deviceInfo;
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
    return { accountId, banner, ...buildMessageFilters({ platform, country, wallets, senderDecisions, choices }) };
  }, [isLoaded, t, accountId, platform, country, wallets, senderDecisions, choices]);
}
