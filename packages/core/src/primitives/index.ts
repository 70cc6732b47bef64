export { escapeHtml } from './escapeHtml';
export { groupBy, splitIntoChunks, sumBy } from './lists';
export { createLazyGetter, memoizeByText } from './memoize';
export { padNumber } from './padNumber';
export { summarizeError, type ErrorSummary } from './summarizeError';
export {
  mapInChunks,
  mapWithProgress,
  runTask,
  runTaskSync,
  scaleProgress,
  type ProgressListener,
  type Task,
} from './task';
