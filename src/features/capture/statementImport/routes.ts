import type { LocalFile } from '@/services/files';
import { ImportPreviewScreen } from './screens/ImportPreviewScreen';
import { ImportScreen } from './screens/ImportScreen';

/** An import pushes one route per choice (file, wallet), so that each back gesture reverts one choice. */
export type StatementImportParamList = {
  /** The user picked `file` or another app shared it. With `isWholeHistory`, it is read like an app's export. */
  Import: { file: LocalFile; isWholeHistory?: boolean } | undefined;
  ImportPreview: { file: LocalFile; walletId: string };
};

export const statementImportScreens = { Import: ImportScreen, ImportPreview: ImportPreviewScreen };
