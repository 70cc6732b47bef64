import { BudgetLimitsScreen } from './screens/BudgetLimitsScreen';

export type BudgetsParamList = {
  BudgetLimits: undefined;
};

export const budgetsScreens = { BudgetLimits: BudgetLimitsScreen };
