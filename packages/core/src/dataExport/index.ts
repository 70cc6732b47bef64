export * from './csv';
export * from './exportReport';
