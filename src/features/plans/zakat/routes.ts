import { ZakatScreen } from './screens/ZakatScreen';

export type ZakatParamList = {
  Zakat: undefined;
};

export const zakatScreens = { Zakat: ZakatScreen };
