import { fillOnboarding, openMonthStartStep, openStartStep } from '../automation/onboardingSteps';
import type { Scenario } from '../automation/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'profile',
    account: 'new',
    runSteps: ({ fillField, t }, { language }) =>
      fillField(t('onboarding.profile.name'), language === 'ar' ? 'منى' : 'Mona'),
  },
  { name: 'missingName', account: 'new', runSteps: ({ pressText, t }) => pressText(t('common.actions.continue')) },
  { name: 'start', account: 'new', platform: 'android', runSteps: openStartStep },
  { name: 'monthStart', account: 'new', runSteps: openMonthStartStep },
  { name: 'wallet', account: 'new', runSteps: fillOnboarding, height: 960 },
];
