import { GoalDetailScreen } from './screens/GoalDetailScreen';
import { GoalFormScreen } from './screens/GoalFormScreen';
import { GoalsScreen } from './screens/GoalsScreen';

export type GoalsParamList = {
  Goals: undefined;
  GoalDetail: { goalId: string };
  GoalForm: { goalId?: string } | undefined;
};

export const goalsScreens = { Goals: GoalsScreen, GoalDetail: GoalDetailScreen, GoalForm: GoalFormScreen };
