export * from './coachStep';
export * from './listCoachSteps';
