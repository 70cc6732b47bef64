import type { Scenario } from '../automation/scenario';

export const scenarios: Scenario[] = [
  { name: 'lastTab', runSteps: ({ pressText, t }) => pressText(t('common.tabs.wallets')) },
];
