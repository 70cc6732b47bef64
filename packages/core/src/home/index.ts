export { listDayForecasts, type DayForecast } from './dayForecasts';
export {
  findRecentSalary,
  findShortfall,
  findShortfallWarning,
  getForecast,
  MAX_FORECAST_DAY_COUNT,
  type Forecast,
  type ForecastEvent,
  type Shortfall,
} from './forecast/forecast';
export { getGivenName } from './givenName';
export { getHomeFigures, listOpenBills, type HomeFigures } from './homeFigures';
export { movePinnedTool, selectPinnedToolIds, togglePinnedTool } from './pinnedTools';
export { resolveChoices } from './setup/defaultChoices';
export { listSetupSteps } from './setup/listSetupSteps';
export { proposeSetup, type SetupCorrections } from './setup/proposeSetup';
export type { AccountChoice, PaymentChoice, SetupChoices, SetupProposal } from './setup/setup';
export {
  listSpendingCaptures,
  summarizeSetup,
  sumMonthlyCosts,
  type AccountLine,
  type PaymentLine,
  type SetupSummary,
} from './setup/summarizeSetup';
export { getToolPriorities } from './toolPriorities';
export { listWidgetGoals, type WidgetGoal } from './widgets/widgetGoals';
export { getWidgetTimeline, type WidgetFigures } from './widgets/widgetTimeline';
