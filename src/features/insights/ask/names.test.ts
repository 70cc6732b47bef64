import { answerQuery, readQuestion, type Answer } from '@safi/core/insights';
import { TEST_NOW } from '@safi/core/testing';

import { buildAskData } from '~/dev/fixtures/askAccount';

const data = buildAskData();

function answerQuestion(question: string) {
  const reading = readQuestion(data, question, '2027-01-15');
  return reading.isRead ? answerQuery(data, reading.query, TEST_NOW) : undefined;
}

test.each<[string, Answer['outcome'], number]>([
  ['Carrefour in December', 'merchantTotal', 900_00],
  ['Seoudi in December', 'merchantTotal', 300_00],
  ['How much did I spend in Dubai?', 'trips', 8_700_00],
  ['How much did my Dubai trip cost?', 'trips', 8_700_00],
  ['How much did my last trip cost?', 'trips', 8_700_00],
  ['كم كلفتني رحلة دبي؟', 'trips', 8_700_00],
  ['صرفت كام على الأكل في سفرية دبي؟', 'trips', 700_00],
  ['How much did I spend at Dubai Phone?', 'merchantTotal', 350_00],
  ['الإيجار إمتى؟', 'nextPayment', 4_500_00],
  ['Did I save anything last month?', 'surplus', 19_650_00],
  ['How much gold do I have?', 'holdings', 100_000_00],
  ['How many dollars do I have?', 'holdings', 300_00],
  ['CIB card balance', 'walletBalance', -1_600_00],
  ['How much is in NBE?', 'walletBalance', 50_000_00],
  ['عليا كام للفيزا؟', 'walletBalance', -1_600_00],
  ['كم المتاح في بطاقتي الائتمانية؟', 'availableCredit', 18_400_00],
  ['Did my salary arrive?', 'total', 30_000_00],
  ['When is my card bill due?', 'bills', 1_000_00],
  ['كم فاتورة البطاقة هالشهر', 'bills', 1_000_00],
  ['How much have I spent since I got paid?', 'total', 5_865_00],
  ['كم صرفت من يوم نزل الراتب', 'total', 5_865_00],
  ["What's the most I've spent in one go?", 'largest', 4_500_00],
  ['What was my last purchase?', 'lastPayment', 90_00],
  ['Available credit on my card', 'availableCredit', 18_400_00],
  ['كم باقي من أقساط الآيفون؟', 'installments', 36_000_00],
])('"%s" is %s of %d', (question, outcome, amountMinor) => {
  expect(answerQuestion(question)).toMatchObject({ outcome, amountMinor });
});

test.each(['Show me my last 3 transactions', 'عطني آخر ثلاث عمليات'])('"%s" lists that many', (question) => {
  expect(answerQuestion(question)?.transactions).toHaveLength(3);
});

test('a name that fits an account and a card shows each, with no total', () => {
  expect(answerQuestion('How much is in my CIB account?')).toEqual({
    outcome: 'eachBalance',
    wallets: data.wallets.filter(({ name }) => name.startsWith('CIB')),
  });
});

test.each([
  'How much did I spend on gold?',
  'الدولار بكام؟',
  'How much did I spend with CIB?',
  'Uber trips',
  'My card bill last month',
  'What have I spent since I received my bonus?',
])('"%s" is not answered', (question) => {
  expect(answerQuestion(question)).toBeUndefined();
});
