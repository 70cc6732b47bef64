export type ZakatParamList = {
  Zakat: undefined;
};

export const zakatScreens = {};
