export * from './bill';
export * from './listOccurrences';
export * from './listUnpaidBills';
export * from './periodBills';
export * from './sumBillPayments';
