export { BriefSettings } from './components/BriefSettings';
export { InAppBrief } from './components/InAppBrief';
export { ReminderTasks } from './components/ReminderTasks';
export { useNotificationPermission } from './hooks/useNotificationPermission';
export { restoreWithoutBudgetNotifications } from './services/budgetNotifications';
