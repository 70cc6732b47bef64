export const statementImport = {} as const;
