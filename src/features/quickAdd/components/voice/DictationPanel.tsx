import type { ReactNode } from 'react';

import { Button, Card, Columns, SegmentedControl } from '@/components';
import { useTranslation } from '@/i18n';
import { LANGUAGE_OPTIONS } from '@/i18n/languageNames';
import { useSpeechLanguage } from '../../hooks/useSpeechLanguage';
import { cancelDictation, stopDictation, useQuickAddStore } from '../../quickAddStore';
import { LiveTranscript } from './LiveTranscript';

export function DictationPanel(): ReactNode {
  const { t } = useTranslation();
  const { language, saveLanguage } = useSpeechLanguage();
  return (
    <>
      <Card>
        <LiveTranscript />
      </Card>
      <SegmentedControl
        accessibilityLabel={t('quickAdd.voice.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={saveLanguage}
      />
    </>
  );
}

export function DictationButtons(): ReactNode {
  const { t } = useTranslation();
  const isStopping = useQuickAddStore(({ dictation }) => dictation?.status === 'stopping');
  return (
    <Columns>
      <Button variant="tonal" label={t('common.actions.cancel')} onPress={cancelDictation} />
      <Button label={t('common.actions.done')} isBusy={isStopping} onPress={stopDictation} />
    </Columns>
  );
}
