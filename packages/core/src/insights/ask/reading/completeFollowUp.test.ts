import { buildTestData } from '@safi/core/testing';

import { readQuestion, type Reading } from './readQuestion';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

function readConversation(questions: string[]) {
  return questions.reduce<Reading | undefined>(
    (previous, question) => readQuestion(buildTestData(), question, '2027-01-15', previous),
    undefined,
  );
}

test.each([
  [['food this month', 'and last month?'], { categoryId: 'food', range: DECEMBER }],
  [['food last month', 'what about fuel'], { categoryId: 'fuel', range: DECEMBER }],
  [['biggest food expense', 'and fuel?', 'last month'], { measure: 'largest', categoryId: 'fuel', range: DECEMBER }],
  [['صرفت كام على الأكل', 'طب والشهر اللي فات'], { categoryId: 'food', range: DECEMBER }],
  [['كم صرفت على المطاعم الشهر الماضي', 'والبنزين؟'], { categoryId: 'fuel', range: DECEMBER }],
  [['income last month', 'what about food'], { measure: 'spending', categoryId: 'food', range: DECEMBER }],
  [['food last month', 'how much on fuel'], { categoryId: 'fuel', range: JANUARY }],
  [['كم صرفت على المطاعم الشهر الماضي', 'وريني البنزين'], { categoryId: 'fuel', range: JANUARY }],
])('%j ends in %j', (questions, query) => {
  expect(readConversation(questions)).toMatchObject({ query });
});

test('a follow-up that the measure does not accept is not read', () => {
  expect(readConversation(['my balance', 'and last month?'])?.isRead).toBe(false);
});
