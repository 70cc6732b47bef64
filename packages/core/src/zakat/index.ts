export * from './calculateZakat';
export * from './lunarYear';
export * from './metalLines';
export * from './moneyLines';
export * from './worksheet';
