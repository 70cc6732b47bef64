export * from './convertAmount';
export * from './currency';
export * from './formatMoney';
export * from './money';
export * from './parseAmount';
