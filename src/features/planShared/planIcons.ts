export { PLAN_ICONS } from '../planLayout/planIcons';
