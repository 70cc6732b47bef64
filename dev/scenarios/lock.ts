import type { Scenario } from '../automation/scenario';

const records: Scenario['records'] = ({ data }) => ({ users: [{ ...data.profile, biometricLock: true }] });

export const scenarios: Scenario[] = [
  { name: 'locked', records, prepareFakes: () => window.safi.services.biometrics.setOutcome('cancelled') },
  { name: 'settings', route: 'Settings', runSteps: ({ pressText, t }) => pressText(t('lock.setting')) },
  { name: 'locked-out', records, prepareFakes: () => window.safi.services.biometrics.setOutcome('lockedOut') },
];
