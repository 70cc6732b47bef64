import type { Scenario } from '../automation/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'twiceMonthly',
    route: 'Settings',
    runSteps: async ({ pressText, t }) => {
      await pressText(t('budgets.payPeriod.title'));
      await pressText(t('budgets.payPeriod.frequencies.twiceMonthly'));
    },
  },
  {
    name: 'everyTwoWeeks',
    route: 'Settings',
    runSteps: async ({ pressText, t }) => {
      await pressText(t('budgets.payPeriod.title'));
      await pressText(t('budgets.payPeriod.frequencies.weekly'));
      await pressText(t('budgets.payPeriod.weekCount', { count: 2 }));
    },
  },
];
