export * from './projectSavings';
export * from './shares';
export * from './splitSettings';
