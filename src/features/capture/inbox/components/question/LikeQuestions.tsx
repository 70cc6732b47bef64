import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LinkButton, SelectionMark, Text, Touchable } from '@/components';
import { useTranslation } from '@/i18n';

export interface LikeGroup {
  /** Includes the card's own capture. Oldest first, as they are to be posted. */
  captureIds: string[];
  isExpanded: boolean;
  onToggle: () => void;
}

interface LikeQuestionsProps extends LikeGroup {
  /** False when any answer settles all of them, as one about a sender or a card does. */
  isOptional: boolean;
  isForAll: boolean;
  onChange: (isForAll: boolean) => void;
}

export function LikeQuestions(props: LikeQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const { captureIds, isExpanded, isOptional, isForAll, onToggle, onChange } = props;
  const count = captureIds.length - 1;
  return (
    <View className="-mb-2 -mt-1.5 flex-row flex-wrap items-center gap-x-4">
      {isOptional ? (
        <Touchable
          role="checkbox"
          aria-checked={isForAll}
          className="min-h-11 shrink grow basis-40 flex-row items-center gap-2"
          onPress={() => onChange(!isForAll)}
        >
          <SelectionMark isSelected={isForAll} />
          <Text variant="label" className="shrink">
            {t('questions.like.answerAll', { count })}
          </Text>
        </Touchable>
      ) : (
        <Text variant="caption" className="shrink grow basis-40">
          {t('questions.like.covered', { count })}
        </Text>
      )}
      <LinkButton
        label={t(isExpanded ? 'questions.like.hide' : 'questions.like.show')}
        className="justify-end"
        onPress={onToggle}
      />
    </View>
  );
}
