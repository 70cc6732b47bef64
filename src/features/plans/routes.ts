export type PlansParamList = {
  Plans: undefined;
};

export const plansScreens = {};
