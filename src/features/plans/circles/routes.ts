import { CircleDetailScreen } from './screens/CircleDetailScreen';
import { CircleFormScreen } from './screens/CircleFormScreen';
import { CirclesScreen } from './screens/CirclesScreen';

export type CirclesParamList = {
  Circles: undefined;
  CircleDetail: { circleId: string };
  CircleForm: { circleId?: string } | undefined;
};

export const circlesScreens = {
  Circles: CirclesScreen,
  CircleDetail: CircleDetailScreen,
  CircleForm: CircleFormScreen,
};
