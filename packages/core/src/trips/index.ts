export * from './planTrips';
export * from './tripSummary';
export * from './tripTransactions';
