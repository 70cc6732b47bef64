import type { Language } from '@safi/core/records';

import type { ask } from '../../src/i18n/en/ask';
import type { Scenario } from '../automation/scenario';

function askSuggestions(...names: (keyof typeof ask.suggestions)[]): Scenario['steps'] {
  return async ({ press, t }) => {
    for (const name of names) await press(t(`ask.suggestions.${name}`));
  };
}

function typeQuestions(questions: Record<Language, string[]>): Scenario['steps'] {
  return async ({ fill, press, t }, { language }) => {
    for (const question of questions[language]) {
      await fill(t('ask.field'), question);
      await press(t('ask.send'));
    }
  };
}

export const scenarios: Scenario[] = [
  { name: 'free', account: 'free', route: 'Ask' },
  { name: 'totals', route: 'Ask', height: 1500, steps: askSuggestions('food', 'afford', 'compare', 'budget') },
  { name: 'lists', route: 'Ask', height: 1500, steps: askSuggestions('largest', 'subscriptions', 'bills', 'balance') },
  {
    name: 'plans',
    route: 'Ask',
    height: 1800,
    steps: typeQuestions({
      en: ['Who owes me money?', 'How are my goals?', 'Installments left', 'When is my turn in the gam’eya?'],
      ar: ['مين عليه فلوس ليا؟', 'كم جمعت للهدف؟', 'عليا كام أقساط؟', 'هقبض الجمعية إمتى؟'],
    }),
  },
  {
    name: 'followUp',
    route: 'Ask',
    height: 1500,
    steps: typeQuestions({
      en: ['Food and transport this month', 'And last month?', 'Spending except rent', 'When is payday?'],
      ar: ['صرفت كام على الأكل والمواصلات؟', 'والشهر اللي فات؟', 'كم صرفت بدون الإيجار؟', 'متى ينزل الراتب؟'],
    }),
  },
  {
    name: 'unread',
    route: 'Ask',
    steps: typeQuestions({ en: ['How much did I spend on Bitcoin?'], ar: ['كم صرفت على البيتكوين؟'] }),
  },
];
