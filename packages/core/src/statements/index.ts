export * from './errors';
export * from './listImports';
export * from './parseTable';
export * from './previewImport';
export * from './reading/readStatementFile';
export * from './settings';
export { isUnreadableRow } from './statement';
export type { Sheet, SkippedRow, Statement, Table } from './statement';
export * from './table/findTable';
