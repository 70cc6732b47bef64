import { NearbyAtmsScreen } from './screens/NearbyAtmsScreen';

export type AtmsParamList = {
  NearbyAtms: undefined;
};

export const atmsScreens = { NearbyAtms: NearbyAtmsScreen };
