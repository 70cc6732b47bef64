export { createErrorReporter, errorLog, reportError, reportRejections, type ErrorEntry } from './errorLog';
export { persistErrorLog } from './persistErrorLog';
