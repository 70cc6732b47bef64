import { fillOnboarding, openMonthStartStep } from '../automation/onboardingSteps';
import type { Scenario } from '../automation/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'profile',
    account: 'new',
    steps: ({ fill, t }, { language }) => fill(t('onboarding.profile.name'), language === 'ar' ? 'منى' : 'Mona'),
  },
  { name: 'missingName', account: 'new', steps: ({ press, t }) => press(t('common.actions.continue')) },
  { name: 'monthStart', account: 'new', steps: openMonthStartStep },
  { name: 'wallet', account: 'new', steps: fillOnboarding, height: 960 },
];
