export * from './normalizeDigits';
export * from './normalizeForSearch';
export * from './textSpan';
