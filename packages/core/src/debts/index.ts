export * from './debtProgress';
export * from './planDebts';
