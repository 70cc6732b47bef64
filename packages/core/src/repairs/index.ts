export { needsDateCorrection, planDateCorrection } from './planDateCorrection';
export { planBackupRepairs, planRepairs } from './planRepairs';
