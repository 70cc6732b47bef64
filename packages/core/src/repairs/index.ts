export { isSameAccount } from './duplicateWallets';
export { needsDateCorrection, planDateCorrection } from './planDateCorrection';
export { planBackupRepairs, planRepairs, type RepairStep } from './planRepairs';
