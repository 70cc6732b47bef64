export * from './planStatus';
export * from './proFeatures';
export * from './yearlySaving';
