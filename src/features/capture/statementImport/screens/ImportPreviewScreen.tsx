import { findWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import type { LocalFile } from '@/services/files';
import { usePersonalAccountData } from '@/storage';
import { PendingStage } from '../components/PendingStage';
import { PreviewStage } from '../components/preview/PreviewStage';
import { WalletStage } from '../components/WalletStage';
import { usePreview } from '../hooks/usePreview';

/** Shows the stage that reading `file` has reached. */
function ReadingStages({ file, wallet }: { file: LocalFile; wallet: Wallet }): ReactNode {
  const { state, submitAnswers } = usePreview(file, wallet);
  return state.status === 'ready' ? (
    <PreviewStage result={state} onChangeSettings={(settings) => submitAnswers({ settings })} />
  ) : (
    <PendingStage
      fileName={file.name}
      walletName={wallet.name}
      state={state}
      currency={wallet.currency}
      onAnswer={submitAnswers}
    />
  );
}

export function ImportPreviewScreen({ route }: ScreenProps<'ImportPreview'>): ReactNode {
  const { file, walletId } = route.params;
  // Another device can delete the wallet while this screen is open.
  const wallet = findWallet(usePersonalAccountData(), walletId);
  return wallet ? <ReadingStages key={wallet.id} file={file} wallet={wallet} /> : <WalletStage file={file} />;
}
