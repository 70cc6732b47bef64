export type ProParamList = {
  Pro: { feature: import('@safi/core/pro').ProFeature } | undefined;
};

export const proScreens = {};
