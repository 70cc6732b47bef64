export { LimitSheet } from './components/LimitSheet';
export { MissingRateNotices } from './components/MissingRateNotices';
export { SafeToSpendBreakdown } from './components/SafeToSpendBreakdown';
export { SetTargetPrompt } from './components/SetTargetPrompt';
export { incomeSplitScreens, type IncomeSplitParamList } from './incomeSplit/routes';
export { budgetsScreens, type BudgetsParamList } from './routes';
export { BudgetsScreen } from './screens/BudgetsScreen';
