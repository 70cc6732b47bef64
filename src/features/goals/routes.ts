export type GoalsParamList = {
  Goals: undefined;
};

export const goalsScreens = {};
