import { answerQuery, readQuestion, type Answer } from '@safi/core/insights';
import { buildTestData, buildTestTransaction, TEST_NOW } from '@safi/core/testing';

import { buildAskData } from '~/dev/fixtures/askAccount';

function answerQuestion(question: string, data = buildAskData()) {
  const reading = readQuestion(data, question, '2027-01-15');
  return reading.isRead ? answerQuery(data, reading.query, TEST_NOW) : undefined;
}

test.each<[string, Partial<Answer>]>([
  ['How much did I spend on coffee?', { outcome: 'merchantTotal', amountMinor: 90_00 }],
  ['صرفت كام على القهوة؟', { outcome: 'merchantTotal', amountMinor: 90_00 }],
  ['How much did I spend at IKEA?', { outcome: 'unusedName', amountMinor: undefined, detailMinor: 350_00 }],
  ['how much at uber eats', { outcome: 'unusedName', amountMinor: undefined }],
  ["What's my biggest bill?", { outcome: 'largest', amountMinor: 4_500_00 }],
  ['My most expensive subscription', { outcome: 'largest', amountMinor: 200_00 }],
  ['How much can I spend this week?', { outcome: 'weekAllowance', amountMinor: 743_23, date: '2027-01-15' }],
  ['How much can I spend per week?', { outcome: 'weekAllowance', amountMinor: 5_202_61, date: '2027-01-21' }],
  ['هيفضل معايا كام آخر الشهر؟', { outcome: 'monthEndBalance', amountMinor: 171_000_00, date: '2027-01-31' }],
  ['When does my iPhone installment end?', { outcome: 'lastInstallment', date: '2028-01-05' }],
  ['متى يخلص قسط الكنبة', { outcome: 'lastInstallment', date: '2027-07-01' }],
  ['Installments per month', { outcome: 'monthlyInstallments', amountMinor: 4_000_00 }],
  ['حوشت كام للعربية؟', { outcome: 'goals', amountMinor: 10_000_00 }],
  ['What do I have to pay before my salary?', { outcome: 'bills', amountMinor: 2_500_00 }],
  ['Whats my balence', { outcome: 'totalBalance', amountMinor: 172_535_00 }],
  ['How often do I order from Talabat?', { outcome: 'paymentCount', count: 1 }],
  ['Who do I owe money to?', { outcome: 'iOwe', amountMinor: 750_00 }],
  ['كم تبقى من الحد الائتماني؟', { outcome: 'availableCredit', amountMinor: 18_400_00 }],
  ['What day did I spend the most?', { outcome: 'topDay', amountMinor: 4_500_00, date: '2027-01-01' }],
  ['How much was my last Uber ride?', { outcome: 'lastPayment', amountMinor: 120_00 }],
  ['How much will I have left after bills?', { outcome: 'paydaySurplus', detailMinor: 171_000_00 }],
  ['أريد ملخصاً لمصروفات الشهر', { outcome: 'ranking', amountMinor: 5_865_00 }],
  ['What do I owe in total?', { outcome: 'totalOwed', amountMinor: 44_350_00 }],
  ['When was the last time I paid Netflix?', { outcome: 'lastPayment', amountMinor: 200_00 }],
  ['كم لدي من الدولارات؟', { outcome: 'holdings', amountMinor: 300_00 }],
  ['Do I spend more on food or transport?', { outcome: 'listTotal', amountMinor: 410_00 }],
  ['When is my next iPhone payment?', { outcome: 'nextPayment', date: '2027-02-05' }],
  ['السلام عليكم، هل يمكنك إخباري برصيدي؟', { outcome: 'totalBalance', amountMinor: 172_535_00 }],
  ['كم تكلفة اشتراك نتفليكس؟', { outcome: 'nextPayment', amountMinor: 200_00 }],
  ['كم أحتاج لتحقيق هدفي؟', { outcome: 'goals', detailMinor: 30_000_00 }],
  ['How much do I pay for Netflix every month?', { outcome: 'average', amountMinor: 200_00 }],
  ['What was the last thing I bought?', { outcome: 'lastPayment', amountMinor: 90_00 }],
  ['عندي أقساط الشهر الجاي؟', { outcome: 'bills', amountMinor: 4_000_00 }],
  ["How's this month compared with last?", { outcome: 'more', detailMinor: 4_215_00 }],
  ['إمتى القبض؟', { outcome: 'nextIncome', date: '2027-02-01' }],
  ['How much have I spent at Talabat in total?', { outcome: 'merchantTotal', amountMinor: 250_00 }],
  ['How much is left for the rest of the month?', { outcome: 'withinLimit', amountMinor: 14_135_00 }],
])('answers "%s"', (question, expected) => {
  expect(answerQuestion(question)).toMatchObject(expected);
});

test('a merchant group skips a brand of another category', () => {
  const transactions = ['Uber', 'Careem', 'Uber Eats'].map((merchant) => buildTestTransaction({ merchant }));

  expect(answerQuestion('spent on taxis', buildTestData({ transactions }))?.count).toBe(2);
});

test('the name of an installment plan is not read as an unused item', () => {
  expect(answerQuestion('How much have I paid toward the sofa?')).toBeUndefined();
});
