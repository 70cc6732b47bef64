export * from './widgetGoals';
export * from './widgetTimeline';
