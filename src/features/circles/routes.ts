export type CirclesParamList = {
  Circles: undefined;
};

export const circlesScreens = {};
