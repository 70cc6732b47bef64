import { ExportScreen } from './screens/ExportScreen';

export type DataExportParamList = {
  Export: { walletId?: string } | undefined;
};

export const dataExportScreens = { Export: ExportScreen };
