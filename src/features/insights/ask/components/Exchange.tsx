import type { Reading } from '@safi/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import { useTranslation } from '@/i18n';
import { AnswerCard } from './AnswerCard';
import { SuggestionList, type AskProps } from './Suggestions';

const SUGGESTION_COUNT = 3;

function UnreadReply({ phrases, onAsk }: AskProps & { phrases: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-1">
        <Text variant="bodyStrong">
          {phrases.length > 0 ? t('ask.unread.phrases', { phrases: phrases.join(' … ') }) : t('ask.unread.question')}
        </Text>
        <Text variant="callout" color="secondary">
          {t('ask.unread.hint')}
        </Text>
      </View>
      <SuggestionList rowCount={SUGGESTION_COUNT} onAsk={onAsk} />
    </>
  );
}

/** One question with its reply. */
export function Exchange({ question, reading, onAsk }: AskProps & { question: string; reading: Reading }): ReactNode {
  return (
    <View aria-live="polite" className="gap-2.5">
      <View className="max-w-[85%] self-end rounded-hero bg-primary px-4 py-2.5">
        <Text color="onPrimary">{question}</Text>
      </View>
      {reading.isRead ? (
        <AnswerCard query={reading.query} />
      ) : (
        <UnreadReply phrases={reading.unknownPhrases} onAsk={onAsk} />
      )}
    </View>
  );
}
