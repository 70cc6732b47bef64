export * from './bill';
export * from './listUnpaidBills';
export * from './sumBillPayments';
