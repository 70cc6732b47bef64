export { dataExportScreens, type DataExportParamList } from './dataExport/routes';
export { backupScreens, type BackupParamList } from './routes';
