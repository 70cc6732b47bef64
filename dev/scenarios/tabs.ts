import type { Scenario } from '../automation/scenario';

export const scenarios: Scenario[] = [{ name: 'lastTab', steps: ({ press, t }) => press(t('common.tabs.wallets')) }];
