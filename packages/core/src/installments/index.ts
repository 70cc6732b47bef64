export * from './commitment';
export * from './installmentHoldings';
export * from './installmentProgress';
export * from './planInstallments';
export * from './splitIntoPayments';
