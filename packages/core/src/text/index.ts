export * from './escapeHtml';
export * from './normalizeDigits';
export * from './normalizeForSearch';
export * from './textSpan';
