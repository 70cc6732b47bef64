export * from './planDateCorrection';
