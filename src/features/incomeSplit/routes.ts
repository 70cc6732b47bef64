export type IncomeSplitParamList = {
  IncomeSplit: undefined;
};

export const incomeSplitScreens = {};
