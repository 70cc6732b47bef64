export { createErrorReporter, errorLog, getEntryKey, reportError, reportRejections, type ErrorEntry } from './errorLog';
export { persistErrorLog } from './persistErrorLog';
