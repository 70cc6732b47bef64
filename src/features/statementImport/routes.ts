import type { LocalFile } from '../../services/files';
import { ImportScreen } from './screens/ImportScreen';

export type StatementImportParamList = {
  /** `file` is a statement that the user picked, or that another app shared. */
  Import: { file?: LocalFile } | undefined;
};

export const statementImportScreens = { Import: ImportScreen };
