import type { Wallet } from '@safi/core/records';
import type { ReactNode } from 'react';

import type { LocalFile } from '../../../services/files';
import { usePreview } from '../hooks/usePreview';
import { ColumnsStage } from './ColumnsStage';
import { PasswordStage } from './PasswordStage';
import { PreviewStage } from './preview/PreviewStage';
import { ProgressStage } from './ProgressStage';
import { QuestionStage } from './QuestionStage';
import { RefusalStage } from './RefusalStage';

/** Shows the stage that reading `file` has reached. `onBack` returns to the choice of wallet. */
export function FileStages({
  file,
  wallet,
  onBack,
}: {
  file: LocalFile;
  wallet: Wallet;
  onBack: () => void;
}): ReactNode {
  const { state, changeSettings, submitPassword } = usePreview(file, wallet);
  const stage = { fileName: file.name, walletName: wallet.name, onBack };

  if (state.status === 'loading') return <ProgressStage {...stage} ratio={state.ratio} />;
  if (state.status === 'ready')
    return <PreviewStage result={state} onChangeSettings={changeSettings} onBack={onBack} />;
  if (state.status === 'question') {
    const columns = state.question.options[0]?.answer.columns;
    return columns && state.table ? (
      <ColumnsStage {...stage} table={state.table} proposedColumns={columns} onAnswer={changeSettings} />
    ) : (
      <QuestionStage {...stage} question={state.question} currency={wallet.currency} onAnswer={changeSettings} />
    );
  }
  return state.reason === 'passwordRequired' || state.reason === 'passwordIncorrect' ? (
    <PasswordStage {...stage} wasIncorrect={state.reason === 'passwordIncorrect'} onSubmit={submitPassword} />
  ) : (
    <RefusalStage {...stage} reason={state.reason} />
  );
}
