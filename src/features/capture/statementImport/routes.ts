import type { LocalFile } from '@/services/files';
import { ImportPreviewScreen } from './screens/ImportPreviewScreen';
import { ImportScreen } from './screens/ImportScreen';

/** An import pushes one route per choice (file, wallet), so that each back gesture reverts one choice. */
export type StatementImportParamList = {
  /** With a `file`, which the user picked or another app shared, the screen asks for its wallet. */
  Import: { file: LocalFile } | undefined;
  ImportPreview: { file: LocalFile; walletId: string };
};

export const statementImportScreens = { Import: ImportScreen, ImportPreview: ImportPreviewScreen };
