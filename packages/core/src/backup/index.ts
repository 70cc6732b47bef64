export { assertBackupSize, BackupError, BYTES_PER_MEGABYTE, MAX_BACKUP_MEGABYTES, MAX_PHOTO_MEGABYTES } from './format';
export type { Backup } from './format';
export * from './planRestore';
export * from './readBackup';
export * from './selectRecords';
export * from './writeBackup';
