export * from './commitment';
export * from './installmentProgress';
export * from './planInstallments';
export * from './splitIntoPayments';
