import type { ProFeature } from '@safi/core/account';

import { ProScreen } from './screens/ProScreen';

export type ProParamList = {
  Pro: { feature: ProFeature } | undefined;
};

export const proScreens = {
  Pro: ProScreen,
};
