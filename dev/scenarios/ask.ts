import type { Language } from '@safi/core/records';

import type { ask } from '@/i18n/en/ask';
import type { Scenario } from '../automation/scenario';

function askSuggestions(...names: (keyof typeof ask.suggestions)[]): Scenario['runSteps'] {
  return async ({ pressText, t }) => {
    for (const name of names) await pressText(t(`ask.suggestions.${name}`));
  };
}

function typeQuestions(questions: Record<Language, string[]>): Scenario['runSteps'] {
  return async ({ fillField, pressText, t }, { language }) => {
    for (const question of questions[language]) {
      await fillField(t('ask.field'), question);
      await pressText(t('ask.send'));
    }
  };
}

export const scenarios: Scenario[] = [
  { name: 'free', account: 'free', route: 'Ask' },
  { name: 'totals', route: 'Ask', height: 1500, runSteps: askSuggestions('food', 'afford', 'compare', 'budget') },
  {
    name: 'lists',
    route: 'Ask',
    height: 1500,
    runSteps: askSuggestions('largest', 'subscriptions', 'bills', 'balance'),
  },
  {
    name: 'plans',
    route: 'Ask',
    height: 1800,
    runSteps: typeQuestions({
      en: ['Who owes me money?', 'How are my goals?', 'Installments left', 'When is my turn in the gam’eya?'],
      ar: ['مين عليه فلوس ليا؟', 'كم جمعت للهدف؟', 'عليا كام أقساط؟', 'هقبض الجمعية إمتى؟'],
    }),
  },
  {
    name: 'names',
    route: 'Ask',
    height: 1700,
    runSteps: typeQuestions({
      en: [
        'How much is in my CIB account?',
        'How much gold do I have?',
        'What did my last trip cost?',
        'Minimum payment on my card',
      ],
      ar: ['كم في حساب CIB؟', 'عندي دهب قد إيه؟', 'آخر رحلة كلفت كام؟', 'الحد الأدنى للبطاقة'],
    }),
  },
  {
    name: 'followUp',
    route: 'Ask',
    height: 1500,
    runSteps: typeQuestions({
      en: ['Food and transport this month', 'And last month?', 'Spending except rent', 'When is payday?'],
      ar: ['صرفت كام على الأكل والمواصلات؟', 'والشهر اللي فات؟', 'كم صرفت بدون الإيجار؟', 'متى ينزل الراتب؟'],
    }),
  },
  {
    name: 'upcoming',
    route: 'Ask',
    height: 1700,
    runSteps: typeQuestions({
      en: ['What can I spend this week?', 'Month end balance', 'What day did I spend the most?', 'My biggest bill'],
      ar: ['أقدر أصرف كام الأسبوع ده؟', 'هيفضل معايا كام آخر الشهر؟', 'أكتر يوم صرفت فيه', 'أكبر فاتورة'],
    }),
  },
  {
    name: 'owed',
    route: 'Ask',
    height: 1700,
    runSteps: typeQuestions({
      en: ['When do my installments end?', 'What do I owe in total?', 'Spent on pizza?'],
      ar: ['متى تنتهي أقساطي؟', 'ما هي ديوني؟', 'صرفت كام على البيتزا؟'],
    }),
  },
  {
    name: 'unread',
    route: 'Ask',
    runSteps: typeQuestions({ en: ['How much did I spend on Bitcoin?'], ar: ['كم صرفت على البيتكوين؟'] }),
  },
];
