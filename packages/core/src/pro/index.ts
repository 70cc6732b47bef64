export * from './proFeatures';
