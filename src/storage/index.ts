export type { CommitResult } from './commit';
export type { RecordStore } from './recordStore';
export * from './RecordStoreProvider';
export { useOpenRecordStore } from './useOpenRecordStore';
