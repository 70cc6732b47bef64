export { listMissingRates, type MissingRate } from './missingRates';
export * from './planChangeLedgerCurrency';
export { planCompleteTransactions, planSaveRate } from './planSaveRate';
export * from './ratePairs';
