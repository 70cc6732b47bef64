import { createsTransaction, type CaptureEdits, type InboxQuestion } from '@safi/core/capture';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { HighlightedText, Text } from '@/components';
import { useProFeature } from '@/features/account';
import { presentQuestion } from '../../questions/presentQuestion';
import { useQuestionContext, type Answer } from '../../questions/questionContext';
import { CardFooter } from '../card/CardFooter';
import type { CardSectionProps } from '../card/cardProps';
import { CardStatusPill } from '../card/CardStatusPill';
import { MissingRateNotice } from '../card/MissingRateNotice';
import { AnswerButtons } from './AnswerButtons';
import { LikeQuestions, type LikeGroup } from './LikeQuestions';
import { QuestionHeader } from './QuestionHeader';

interface QuestionCardProps extends CardSectionProps {
  question: InboxQuestion;
  /** Set on the first card of several like questions. */
  likeGroup?: LikeGroup;
  onAccept: (edits: CaptureEdits, isForAll: boolean) => Promise<void>;
  onDiscard: (isForAll: boolean) => Promise<void>;
}

/** An answer that only joins an existing transaction is free of the quota. */
function needsQuota(answer: Answer, question: InboxQuestion): boolean {
  if (!('edits' in answer)) return false;
  const isConfirmation = question.kind === 'match' && answer.edits.matchDecision === 'confirm';
  return !isConfirmation || createsTransaction(question.suggestion);
}

export function QuestionCard({ question, likeGroup, onAccept, onDiscard, ...cardProps }: QuestionCardProps): ReactNode {
  const { capture, review } = cardProps;
  const context = useQuestionContext(capture, review);
  const { openPro } = useProFeature('unlimitedCapture');
  const [isForAll, setIsForAll] = useState(false);
  const { prompt, detail, answers: allAnswers } = presentQuestion(context, question);
  const isLimited = review.isOverLimit && allAnswers.some((answer) => needsQuota(answer, question));
  const proAnswer: Answer = { label: context.t('common.actions.seePro'), onPress: openPro };
  const answers = isLimited ? [...allAnswers.filter((answer) => !needsQuota(answer, question)), proAnswer] : allAnswers;

  function applyAnswer(answer: Answer): unknown {
    if ('onPress' in answer) return answer.onPress();
    return 'edits' in answer ? onAccept(answer.edits, isForAll) : onDiscard(isForAll);
  }

  return (
    <View className="gap-2.5 px-3.5 py-3">
      <QuestionHeader {...cardProps} question={question} />
      <HighlightedText text={capture.rawText} spans={capture.parsed?.spans} />
      {(question.kind === 'reading' || question.kind === 'billedAmount') && <MissingRateNotice {...cardProps} />}
      <View>
        <Text variant="bodyStrong">{prompt}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      {isLimited && <CardStatusPill review={review} />}
      <AnswerButtons answers={answers.map((answer) => ({ ...answer, onPress: () => applyAnswer(answer) }))} />
      {likeGroup && (
        <LikeQuestions
          {...likeGroup}
          isOptional={answers.some((answer) => 'edits' in answer)}
          isForAll={isForAll}
          onChange={setIsForAll}
        />
      )}
      <CardFooter {...cardProps} onDiscard={() => onDiscard(isForAll)} />
    </View>
  );
}
