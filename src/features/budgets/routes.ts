export type BudgetsParamList = {
  BudgetLimits: undefined;
};

export const budgetsScreens = {};
