import { DiagnosticsScreen } from './diagnostics/DiagnosticsScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  Diagnostics: undefined;
};

export const settingsScreens = { Settings: SettingsScreen, Diagnostics: DiagnosticsScreen };
