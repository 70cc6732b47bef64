export * from './circleOccurrences';
export * from './circleProgress';
export * from './circleSchedule';
export * from './planSaveCircle';
