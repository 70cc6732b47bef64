import { readQuestion, type Reading } from '@safi/core/insights';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { IconButton, IconCircle, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { Composer } from '../components/Composer';
import { Exchange } from '../components/Exchange';
import { SuggestionChips, SuggestionList } from '../components/Suggestions';

/** Older questions are dropped, because every answer is recomputed when the records change. */
const MAX_MESSAGE_COUNT = 20;

interface Message {
  id: number;
  question: string;
  reading: Reading;
}

export function AskScreen(): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const today = useToday();
  const scrollView = useRef<ScrollView>(null);
  const lastMessageOffset = useRef(0);
  const [messages, setMessages] = useState<Message[]>([]);
  const lastMessage = messages.at(-1);

  function addQuestion(question: string): void {
    Keyboard.dismiss();
    const reading = readQuestion(data, question, today, lastMessage?.reading);
    setMessages((current) =>
      [...current, { id: (current.at(-1)?.id ?? 0) + 1, question, reading }].slice(-MAX_MESSAGE_COUNT),
    );
  }

  /** Runs on the message's layout and on the content's, because they arrive in either order. */
  function revealLastMessage(): void {
    scrollView.current?.scrollTo({ y: lastMessageOffset.current, animated: false });
  }

  return (
    <Screen
      title={t('ask.title')}
      isScrollable={!lastMessage}
      hasOfflineBanner={false}
      actions={
        lastMessage && (
          <IconButton icon={RotateCcw} accessibilityLabel={t('ask.clear')} onPress={() => setMessages([])} />
        )
      }
      footer={
        <>
          {lastMessage && <SuggestionChips onAsk={addQuestion} />}
          <Composer onAsk={addQuestion} />
        </>
      }
    >
      {lastMessage ? (
        <ScrollView
          ref={scrollView}
          onContentSizeChange={revealLastMessage}
          keyboardShouldPersistTaps="handled"
          className="-mx-gutter"
          contentContainerClassName="gap-5 px-gutter"
        >
          {messages.map(({ id, question, reading }) => (
            <View
              key={id}
              onLayout={({ nativeEvent }) => {
                if (id !== lastMessage.id) return;
                lastMessageOffset.current = nativeEvent.layout.y;
                revealLastMessage();
              }}
            >
              <Exchange question={question} reading={reading} onAsk={addQuestion} />
            </View>
          ))}
        </ScrollView>
      ) : (
        <>
          <View className="items-center gap-1.5 px-4 pb-2">
            <IconCircle icon={Sparkles} tint="blue" size="large" />
            <Text role="heading" variant="heading" align="center">
              {t('ask.intro.title')}
            </Text>
            <Text variant="callout" color="secondary" align="center">
              {t('ask.intro.message')}
            </Text>
          </View>
          <SuggestionList onAsk={addQuestion} />
        </>
      )}
    </Screen>
  );
}
