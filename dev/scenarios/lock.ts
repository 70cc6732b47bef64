import type { Scenario } from '../automation/scenario';

const records: Scenario['records'] = ({ data }) => ({ users: [{ ...data.profile, biometricLock: true }] });

export const scenarios: Scenario[] = [
  { name: 'locked', records, prepareFakes: () => window.safi.services.biometrics.setOutcome('cancelled') },
  { name: 'settings', records, route: 'Settings', height: 1500 },
  { name: 'widgets', records, route: 'Widgets', height: 1500 },
  { name: 'locked-out', records, prepareFakes: () => window.safi.services.biometrics.setOutcome('lockedOut') },
];
