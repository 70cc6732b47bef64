export * from './findRuleOverlap';
export * from './planPostings';
export * from './planRetractions';
export * from './planRule';
export * from './proposeRule';
export * from './ruleOccurrences';
export * from './ruleSummary';
