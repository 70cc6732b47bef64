import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, SegmentedControl } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import { LANGUAGE_OPTIONS } from '../../../../i18n/languageNames';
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
    <View className="flex-row gap-2.5">
      <Button variant="tonal" className="flex-1" label={t('common.actions.cancel')} onPress={cancelDictation} />
      <Button className="flex-1" label={t('common.actions.done')} isBusy={isStopping} onPress={stopDictation} />
    </View>
  );
}
