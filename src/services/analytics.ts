import type { RootStackParamList, StandaloneScreenName, TabParamList } from '@/navigation/routes';

type ScreenName = keyof RootStackParamList | keyof TabParamList | StandaloneScreenName;

export interface Analytics {
  /** Accepts only a route name and has no parameter for properties, so no amount or text can be reported. */
  trackScreenView: (screenName: ScreenName) => void;
}
