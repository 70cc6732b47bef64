export { WidgetTasks } from './components/WidgetTasks';
export { widgetsScreens, type WidgetsParamList } from './routes';
