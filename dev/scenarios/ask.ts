import type { ask } from '../../src/i18n/en/ask';
import type { Scenario } from '../automation/scenario';

function askSuggestions(...names: (keyof typeof ask.suggestions)[]): Scenario['steps'] {
  return async ({ press, t }) => {
    for (const name of names) await press(t(`ask.suggestions.${name}`));
  };
}

export const scenarios: Scenario[] = [
  { name: 'free', account: 'free', route: 'Ask' },
  { name: 'totals', route: 'Ask', height: 1500, steps: askSuggestions('food', 'afford', 'compare', 'budget') },
  { name: 'lists', route: 'Ask', height: 1500, steps: askSuggestions('largest', 'subscriptions', 'bills', 'balance') },
  {
    name: 'unread',
    route: 'Ask',
    steps: async ({ fill, press, t }) => {
      await press(t('ask.suggestions.categories'));
      await fill(t('ask.field'), 'How much did I spend on Bitcoin?');
      await press(t('ask.send'));
    },
  },
];
