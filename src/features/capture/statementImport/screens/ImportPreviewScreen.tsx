import { findWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import type { LocalFile } from '@/services/files';
import { usePersonalAccountData } from '@/storage';
import { ColumnsStage } from '../components/ColumnsStage';
import { PasswordStage } from '../components/PasswordStage';
import { PreviewStage } from '../components/preview/PreviewStage';
import { ProgressStage } from '../components/ProgressStage';
import { QuestionStage } from '../components/QuestionStage';
import { RefusalStage } from '../components/RefusalStage';
import { WalletStage } from '../components/WalletStage';
import { usePreview } from '../hooks/usePreview';

/** Shows the stage that reading `file` has reached. */
function ReadingStages({ file, wallet }: { file: LocalFile; wallet: Wallet }): ReactNode {
  const { state, changeSettings, submitPassword } = usePreview(file, wallet);
  const stage = { fileName: file.name, walletName: wallet.name };

  if (state.status === 'loading') return <ProgressStage {...stage} ratio={state.ratio} />;
  if (state.status === 'ready') return <PreviewStage result={state} onChangeSettings={changeSettings} />;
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

export function ImportPreviewScreen({ route }: ScreenProps<'ImportPreview'>): ReactNode {
  const { file, walletId } = route.params;
  // Another device can delete the wallet while this screen is open.
  const wallet = findWallet(usePersonalAccountData(), walletId);
  return wallet ? <ReadingStages key={wallet.id} file={file} wallet={wallet} /> : <WalletStage file={file} />;
}
