export type PricesParamList = {
  PriceCompare: undefined;
};

export const pricesScreens = {};
