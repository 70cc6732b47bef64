export * from './goalProgress';
export * from './planSaveGoal';
