export type SettingsParamList = {
  Settings: undefined;
};

export const settingsScreens = {};
