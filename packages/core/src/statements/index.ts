export * from './errors';
export * from './parseTable';
export * from './reading/readStatementFile';
export * from './settings';
export { isUnreadableRow } from './statement';
export type { Sheet, SkippedRow, Statement, StatementRow, Table } from './statement';
export * from './table/findTable';
