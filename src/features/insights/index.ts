export { askScreens, type AskParamList } from './ask/routes';
export { insightsScreens, type InsightsParamList } from './routes';
