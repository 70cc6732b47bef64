export * from './alert';
export * from './bankPattern';
export * from './parseAlert';
