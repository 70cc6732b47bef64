import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import { createTranslator, useTranslation } from '@/i18n';
import { useSpeechLanguage } from '../../hooks/useSpeechLanguage';
import { useQuickAddStore } from '../../quickAddStore';
import { LevelMeter } from './LevelMeter';

/** A long dictation shows its latest words. */
const VISIBLE_WORD_COUNT = 24;

export function LiveTranscript(): ReactNode {
  const { t } = useTranslation();
  const { language } = useSpeechLanguage();
  const { transcript = '', levels = [], status } = useQuickAddStore(({ dictation }) => dictation) ?? {};
  const isListening = status === 'listening';
  const latestWords = transcript.split(' ').slice(-VISIBLE_WORD_COUNT).join(' ');

  return (
    <View className="gap-3 py-2">
      <LevelMeter levels={levels} isMuted={!isListening} />
      <View className="min-h-16 justify-center gap-1">
        <Text variant="heading" align="center" color={isListening ? 'foreground' : 'secondary'}>
          {latestWords || t('quickAdd.voice.listening')}
        </Text>
        {transcript === '' && (
          <Text variant="callout" align="center" color="secondary">
            {createTranslator(language)('quickAdd.voice.example')}
          </Text>
        )}
      </View>
    </View>
  );
}
