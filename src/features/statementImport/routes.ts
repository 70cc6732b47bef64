export type StatementImportParamList = {
  Import: undefined;
};

export const statementImportScreens = {};
