export * from './receiptPaths';
export * from './warranties';
