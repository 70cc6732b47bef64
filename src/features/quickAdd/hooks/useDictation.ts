import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/components';
import { useIsLocked } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import type { SpeechFailureReason } from '@/services/speechRecognizer';
import { useRecordStoreState } from '@/storage';
import { useQuickAddStore } from '../quickAddStore';
import { runDictation } from '../runDictation';
import { useSpeechLanguage } from './useSpeechLanguage';

/** Listens for as long as the store has a dictation. One that a link requests waits until the app is unlocked. */
export function useDictation(): void {
  const { t } = useTranslation();
  const services = useServices();
  const { language } = useSpeechLanguage();
  const country = useRecordStoreState(({ data }) => data?.profile.country ?? '');
  const isRequested = useQuickAddStore(({ dictation }) => dictation !== undefined);
  const isLocked = useIsLocked();

  const showFailure = useEffectEvent((reason: SpeechFailureReason) => {
    const settingsAction = { label: t('quickAdd.voice.openSettings'), onPress: services.links.openAppSettings };
    showToast({
      message: t(`quickAdd.voice.failures.${reason}`),
      kind: 'error',
      action: reason === 'permissionDenied' ? settingsAction : undefined,
    });
  });

  useEffect(() => {
    if (!isRequested || isLocked) return undefined;
    return runDictation(services, { language, country, onFailure: (reason) => showFailure(reason) });
  }, [services, language, country, isRequested, isLocked]);
}
