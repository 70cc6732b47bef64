export { budgetAlertLogSchema, evaluateBudgetAlerts } from './budgetAlerts';
export { getBudgetOverview, type BudgetOverview, type CategoryProgress } from './budgetOverview';
export {
  getBudgetState,
  getSpentAmount,
  listBudgetProgress,
  type BudgetProgress,
  type BudgetState,
} from './budgetProgress';
export { listCategoryLimits, planSuggestedLimits } from './categoryLimits';
export { projectSavings } from './incomeSplit/projectSavings';
export { allocateIncome, compareShares, getSplitIncome, type ShareComparison } from './incomeSplit/shares';
export {
  DEFAULT_SPLIT_SETTINGS,
  getSplitSettings,
  planResetSplit,
  planSaveSplit,
  SHARE_NAMES,
  sumPercents,
  type ShareName,
  type SplitSettings,
} from './incomeSplit/splitSettings';
export { findLimit, findUnconvertedLimitCurrency, getBudgetKey, listLimits, planBudget, prorateLimit } from './limits';
export { findFirstTransactionDate, hasHistoryFor, listBudgetPeriods } from './periods';
export {
  calculateSafeToSpend,
  getDayProgress,
  getSafeToSpend,
  type DayProgress,
  type SafeToSpend,
} from './safeToSpend';
export { suggestLimit, type LimitSuggestion } from './suggestLimit';
export { getTargetStatus, type TargetStatus } from './targetStatus';
