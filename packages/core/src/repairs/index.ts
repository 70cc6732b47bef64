export { needsDateCorrection, planDateCorrection } from './planDateCorrection';
