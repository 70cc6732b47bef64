import { SettingsScreen } from './screens/SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsScreens = { Settings: SettingsScreen };
