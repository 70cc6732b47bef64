export * from './commitment';
export * from './installmentProgress';
export { getInstallmentDate, type Installment } from './installmentSchedule';
export * from './planInstallments';
export * from './splitIntoPayments';
