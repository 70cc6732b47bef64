import type { ProFeature } from '@safi/core/pro';

import { ProScreen } from './screens/ProScreen';

export type ProParamList = {
  Pro: { feature: ProFeature } | undefined;
};

export const proScreens = {
  Pro: ProScreen,
};
