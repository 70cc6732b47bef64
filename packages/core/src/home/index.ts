export { listDayForecasts, type DayForecast } from './dayForecasts';
export { getGivenName } from './givenName';
export { getHomeFigures, listOpenBills, type HomeFigures } from './homeFigures';
export { movePinnedTool, selectPinnedToolIds, togglePinnedTool } from './pinnedTools';
export { listWidgetGoals, type WidgetGoal } from './widgets/widgetGoals';
export { getWidgetTimeline, type WidgetFigures } from './widgets/widgetTimeline';
