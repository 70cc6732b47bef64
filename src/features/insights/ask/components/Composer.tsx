import { MAX_QUESTION_LENGTH } from '@safi/core/insights';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Input } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import type { AskProps } from './Suggestions';

export function Composer({ onAsk }: AskProps): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked, openPro } = useProFeature('askChat');
  const [text, setText] = useState('');
  const question = text.trim();

  function sendQuestion(): void {
    if (question === '') return;
    onAsk(question);
    setText('');
  }

  if (!isUnlocked) return <Button variant="tonal" icon={Crown} label={t('ask.unlock')} onPress={openPro} />;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Input
          value={text}
          onChangeText={setText}
          accessibilityLabel={t('ask.field')}
          placeholder={t('ask.placeholder')}
          maxLength={MAX_QUESTION_LENGTH}
          returnKeyType="send"
          onSubmitEditing={sendQuestion}
        />
      </View>
      <IconButton
        icon={ArrowUp}
        variant="primary"
        accessibilityLabel={t('ask.send')}
        isDisabled={question === ''}
        onPress={sendQuestion}
      />
    </View>
  );
}
