export type DebtsParamList = {
  Debts: undefined;
};

export const debtsScreens = {};
