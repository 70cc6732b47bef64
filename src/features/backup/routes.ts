import { BackupScreen } from './screens/BackupScreen';

export type BackupParamList = {
  Backup: undefined;
};

export const backupScreens = { Backup: BackupScreen };
