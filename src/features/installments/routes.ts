export type InstallmentsParamList = {
  Installments: undefined;
};

export const installmentsScreens = {};
