export type DataExportParamList = {
  Export: undefined;
};

export const dataExportScreens = {};
