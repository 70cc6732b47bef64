export { escapeCsvText, serializeCsv } from './dataExport/csv';
export {
  buildExportReport,
  getFullRange,
  listExportWallets,
  type ExportEntry,
  type ExportReport,
  type WalletStatement,
} from './dataExport/exportReport';
export {
  assertBackupSize,
  BackupError,
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_MEGABYTES,
  MAX_PHOTO_MEGABYTES,
  type Backup,
} from './format';
export { planRestore, type RestoreOptions, type RestorePlan } from './planRestore';
export { readBackup } from './readBackup';
export { planUndoRestore } from './restoreEffects';
export { countBackupContents, listReceiptPaths, selectBackupRecords } from './selectRecords';
export { summarizeRestore, type RestoreEntry, type RestoreSummarySection, type RestoreTopic } from './summarizeRestore';
export { writeBackup } from './writeBackup';
