import { WidgetsScreen } from './screens/WidgetsScreen';

export type WidgetsParamList = {
  Widgets: undefined;
};

export const widgetsScreens = { Widgets: WidgetsScreen };
