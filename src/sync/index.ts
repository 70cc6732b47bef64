export type { SyncStatus } from './syncContext';
export * from './SyncProvider';
