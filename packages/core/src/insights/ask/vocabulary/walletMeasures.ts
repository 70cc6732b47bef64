import type { MeasureRule, Parameter } from './measureRule';

/** The rules that hold for one wallet and for a name that fits several. */
function listWalletRules(parameter: Parameter): MeasureRule[] {
  const shared = { parameters: [parameter], requiredParameter: parameter, tense: 'none' as const };
  return [
    { ...shared, measure: 'cardMinimum', cueSets: [['minimum']], optionalCues: ['item', 'due', 'spend', 'bills'] },
    {
      ...shared,
      measure: 'bills',
      cueSets: [['bills'], ['due'], ['dueDate'], ['statement'], ['leftToPay']],
      optionalCues: ['remaining', 'when', 'item', 'spend', 'spent', 'balance'],
    },
    { ...shared, measure: 'bills', cueSets: [['bills'], ['due'], ['statement']], optionalCues: [], tense: 'present' },
    { ...shared, measure: 'bills', cueSets: [['when']], optionalCues: ['spend', 'item'] },
    {
      ...shared,
      measure: 'balance',
      cueSets: [[]],
      optionalCues: ['balance', 'have', 'remaining', 'owe', 'iOwe', 'debt'],
    },
  ];
}

/** The rules for balances, card bills and holdings. */
export const WALLET_RULES: readonly MeasureRule[] = [
  ...listWalletRules('wallet'),
  ...listWalletRules('walletList'),
  {
    measure: 'cardMinimum',
    cueSets: [['minimum']],
    optionalCues: ['item', 'due'],
    parameters: [],
    tense: 'none',
  },
  {
    measure: 'available',
    cueSets: [['available'], ['budget', 'remaining'], ['can']],
    optionalCues: ['spend', 'have', 'balance'],
    parameters: ['wallet'],
    requiredParameter: 'wallet',
    tense: 'none',
  },
  {
    measure: 'balance',
    cueSets: [['balance'], ['have']],
    optionalCues: ['count', 'remaining'],
    parameters: ['holding'],
    requiredParameter: 'holding',
    tense: 'none',
  },
];
