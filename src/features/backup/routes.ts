export type BackupParamList = {
  Backup: undefined;
};

export const backupScreens = {};
