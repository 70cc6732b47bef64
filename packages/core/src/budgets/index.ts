export * from './budgetAlerts';
export * from './budgetOverview';
export * from './budgetProgress';
export * from './categoryLimits';
export * from './limits';
export * from './periods';
export * from './safeToSpend';
export * from './suggestLimit';
