import { ReceiptScreen } from './screens/ReceiptScreen';
import { WarrantiesScreen } from './screens/WarrantiesScreen';

export type ReceiptsParamList = {
  Receipt: { transactionId: string };
  Warranties: undefined;
};

export const receiptsScreens = { Receipt: ReceiptScreen, Warranties: WarrantiesScreen };
