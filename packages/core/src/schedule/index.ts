export * from './billNames';
export * from './dueDates';
export * from './linkCandidates';
export * from './occurrence';
export * from './payments';
export * from './planPayments';
