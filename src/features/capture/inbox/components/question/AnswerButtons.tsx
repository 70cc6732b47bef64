import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, PickerSheet, type Action } from '@/components';
import { useTranslation } from '@/i18n';

type AnswerAction = Action & { isPrimary?: boolean };

const MAX_BUTTON_COUNT = 4;

/** Two buttons share a line where their labels fit. In a long list, the last button opens all the answers. */
export function AnswerButtons({ answers }: { answers: AnswerAction[] }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const moreAction: AnswerAction = { label: t('questions.moreAnswers'), onPress: () => setIsSheetOpen(true) };
  const actions = answers.length > MAX_BUTTON_COUNT ? [...answers.slice(0, MAX_BUTTON_COUNT - 1), moreAction] : answers;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ label, isPrimary, onPress }, index) => (
        <Button
          key={index}
          size="small"
          variant={isPrimary ? 'primary' : 'tonal'}
          className="min-w-[48%] grow"
          label={label}
          onPress={onPress}
        />
      ))}
      {isSheetOpen && (
        <PickerSheet
          isOpen
          title={moreAction.label}
          options={answers.map(({ label }, index) => ({ value: index, label }))}
          onSelect={(index) => answers[index]?.onPress()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
