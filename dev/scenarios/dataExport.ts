import type { Scenario } from '../automation/scenario';
import { WALLET_IDS } from '../seed/data/wallets';

export const scenarios: Scenario[] = [
  { name: 'pdf', route: 'Export', height: 1000 },
  {
    name: 'emptyCsv',
    route: ['Export', { walletId: WALLET_IDS.dollars }],
    runSteps: ({ pressText, t }) => pressText(t('dataExport.formats.csv.name')),
  },
  { name: 'locked', account: 'free', route: 'Export' },
];
