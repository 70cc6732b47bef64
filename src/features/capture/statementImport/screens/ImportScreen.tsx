import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import type { LocalFile } from '@/services/files';
import { ExportStages } from '../components/appExport/ExportStages';
import { ProgressStage } from '../components/ProgressStage';
import { StartStage } from '../components/StartStage';
import { WalletStage } from '../components/WalletStage';
import { useIsAppExport } from '../hooks/useIsAppExport';

/** An app's export names its own wallets. A statement needs one to be chosen. */
function FileStages({ file }: { file: LocalFile }): ReactNode {
  const isAppExport = useIsAppExport(file);
  if (isAppExport === undefined) return <ProgressStage fileName={file.name} ratio={0} />;
  return isAppExport ? <ExportStages file={file} /> : <WalletStage file={file} />;
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  if (!route.params) return <StartStage />;
  const { file, isWholeHistory } = route.params;
  return isWholeHistory ? <ExportStages key={file.uri} file={file} /> : <FileStages key={file.uri} file={file} />;
}
