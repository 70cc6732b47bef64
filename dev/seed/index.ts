export * from './accounts';
export * from './buildSeedRecords';
