export { settingsScreens, type SettingsParamList } from './routes';
