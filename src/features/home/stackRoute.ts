import { CommonActions } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/routes';
import type { AppNavigation } from '@/navigation/useAppNavigation';

/** A screen name, with the parameters that the screen takes. */
export type StackRoute = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? [name: Name, params?: RootStackParamList[Name]]
    : [name: Name, params: RootStackParamList[Name]];
}[keyof RootStackParamList];

export function openRoute(navigation: AppNavigation, [name, params]: StackRoute): void {
  navigation.dispatch(CommonActions.navigate(name, params));
}
