export * from './atms';
export * from './barcode';
export * from './comparePrices';
export * from './coordinates';
export * from './schemas';
