import type { LocalFile } from '../../services/files';

export type StatementImportParamList = {
  /** `file` is a statement that another app shared. */
  Import: { file?: LocalFile } | undefined;
};

export const statementImportScreens = {};
