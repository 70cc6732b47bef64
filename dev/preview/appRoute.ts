import { CommonActions } from '@react-navigation/native';

import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/routes';

/** A screen name, or a name with its parameters: `'ReviewInbox'`, `['Tabs', { screen: 'Activity' }]`. */
export type AppRoute = {
  [Name in keyof RootStackParamList]:
    [Name, RootStackParamList[Name]] | (undefined extends RootStackParamList[Name] ? Name : never);
}[keyof RootStackParamList];

/** Returns false, and does nothing, while the navigator that holds `route` is not mounted. */
export function tryNavigate(route: AppRoute): boolean {
  const [name, params] = typeof route === 'string' ? [route] : route;
  if (!navigationRef.isReady() || !navigationRef.getRootState()?.routeNames.includes(name)) return false;
  navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
  return true;
}
