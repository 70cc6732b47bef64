export * from './localDate';
export * from './period';
export * from './timeZone';
