import type { StatementSettings } from '@safi/core/capture';
import type { ReactNode } from 'react';

import type { PendingState } from '../hooks/useFileReading';
import type { Answers } from '../services/readingResult';
import { ColumnsStage } from './ColumnsStage';
import { PasswordStage } from './PasswordStage';
import { ProgressStage } from './ProgressStage';
import { QuestionStage } from './QuestionStage';
import { RefusalStage } from './RefusalStage';
import type { StageProps } from './StageScreen';

interface PendingStageProps extends StageProps {
  state: PendingState;
  currency: string;
  onAnswer: (changes: Partial<Answers>) => void;
}

/** Shows what stands between a file and its preview: progress, a question or a refusal. */
export function PendingStage({ state, currency, onAnswer, ...stage }: PendingStageProps): ReactNode {
  if (state.status === 'loading') return <ProgressStage {...stage} ratio={state.ratio} />;
  if (state.status === 'question') {
    const columns = state.question.options[0]?.answer.columns;
    const changeSettings = (settings: StatementSettings): void => onAnswer({ settings });
    return columns && state.table ? (
      <ColumnsStage {...stage} table={state.table} proposedColumns={columns} onAnswer={changeSettings} />
    ) : (
      <QuestionStage {...stage} question={state.question} currency={currency} onAnswer={changeSettings} />
    );
  }
  return state.reason === 'passwordRequired' || state.reason === 'passwordIncorrect' ? (
    <PasswordStage
      {...stage}
      wasIncorrect={state.reason === 'passwordIncorrect'}
      onSubmit={(password) => onAnswer({ password })}
    />
  ) : (
    <RefusalStage {...stage} reason={state.reason} formatName={state.detail} />
  );
}
