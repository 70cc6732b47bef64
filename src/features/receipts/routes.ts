export type ReceiptsParamList = {
  Warranties: undefined;
};

export const receiptsScreens = {};
