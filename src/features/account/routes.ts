export type AccountParamList = {
  SyncStatus: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = {};
