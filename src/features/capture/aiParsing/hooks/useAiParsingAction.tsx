import type { Capture } from '@safi/core/records';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { useIsOnline, type SheetAction } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { AiConsentSheet } from '../components/AiConsentSheet';
import { useAiStatus } from './useAiStatus';

/** Returns the action for an unreadable bank text, unless the server has no AI provider. */
export function useAiParsingAction(capture: Capture): SheetAction | undefined {
  const { t } = useTranslation();
  const { isUnlocked, openPro } = useProFeature('aiParsing');
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const isUnreadable = capture.state === 'failed';
  const status = useAiStatus(isUnreadable).data;

  // Offline with no cached status, a Pro user gets "Needs connection" and nobody is offered an unconfirmed feature.
  const isOffered = status ? status.providerName !== undefined : isUnlocked && (!isOnline || isOpen);
  if (!isUnreadable || !isOffered) return undefined;
  return {
    label: t(isUnlocked ? 'aiParsing.title' : 'aiParsing.lockedAction'),
    icon: Sparkles,
    onPress: isUnlocked ? () => setIsOpen(true) : openPro,
    sheet: isOpen && <AiConsentSheet capture={capture} onClose={() => setIsOpen(false)} />,
  };
}
