import { PlansScreen } from './screens/PlansScreen';

export type PlansParamList = {
  Plans: undefined;
};

export const plansScreens = { Plans: PlansScreen };
