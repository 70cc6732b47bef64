export * from './escapeHtml';
export * from './isPhoneNumber';
export * from './normalizeDigits';
export * from './normalizeForSearch';
export * from './textSpan';
