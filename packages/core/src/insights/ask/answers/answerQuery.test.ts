import {
  buildPounds,
  buildTestData,
  buildTestRule,
  buildTestTexts,
  buildTestTransaction,
  buildTestWallet,
  TEST_NOW,
  type TestRecords,
} from '@safi/core/testing';

import { readQuestion } from '../reading/readQuestion';
import { answerQuery } from './answerQuery';

function answerQuestion(question: string, records: TestRecords) {
  const data = buildTestData(records);
  const reading = readQuestion(data, question, '2027-01-15');
  return reading.isRead ? answerQuery(data, reading.query, TEST_NOW) : undefined;
}

test.each(['how much at uber', 'صرفت كام في أوبر'])(
  '"%s" counts the brand in both scripts, with its longer names',
  (question) => {
    const transactions = ['Uber', 'أوبر', 'عبير', 'Uber Eats'].map((merchant) => buildTestTransaction({ merchant }));
    expect(answerQuestion(question, { transactions })?.count).toBe(3);
  },
);

test.each(['how much did I withdraw from the ATM', 'سحبت كام من الصراف'])(
  '"%s" subtracts a reversal and skips a deposit',
  (question) => {
    const transactions = [
      buildTestTransaction({ type: 'atm', amountMinor: 3_000_00 }),
      buildTestTransaction({ type: 'atm', amountMinor: 1_000_00, direction: 'credit', isRefund: true }),
      buildTestTransaction({ type: 'atm', amountMinor: 500_00, direction: 'credit' }),
    ];
    expect(answerQuestion(question, { transactions })?.amountMinor).toBe(2_000_00);
  },
);

test('the name of a rule counts its payments to another payee', () => {
  const transactions = [
    buildTestTransaction({
      merchant: 'Rent',
      localDate: '2026-12-01',
      link: { kind: 'rule', id: 'rent', dueDate: '2026-12-01' },
    }),
    buildTestTransaction({ merchant: 'Samir Fahmy', link: { kind: 'rule', id: 'rent', dueDate: '2027-01-01' } }),
  ];

  const answer = answerQuestion('rent in the last 3 months', { transactions, recurringRules: [buildTestRule()] });

  expect(answer?.count).toBe(2);
});

test('the next payment of a yearly rule is found months ahead', () => {
  const recurringRules = [buildTestRule({ name: 'Insurance', frequency: 'yearly', startDate: '2027-09-03' })];

  expect(answerQuestion('when is insurance due', { recurringRules })?.date).toBe('2027-09-03');
});

test.each(['when is payday', 'المرتب هينزل امتى', 'متى ينزل الراتب'])(
  '"%s" gives the date of the salary rule',
  (question) => {
    const recurringRules = [
      buildTestRule({ name: 'Acme', startDate: '2027-01-27' }, { kind: 'income', categoryId: 'salary' }),
    ];

    expect(answerQuestion(question, { recurringRules })?.date).toBe('2027-01-27');
  },
);

test.each([
  ['صرفت كام على المواصلات', 'المواصلات'],
  ['صرفت كام على المواصلات؟', 'المواصلات'],
  ['How much on transport?', 'Transport'],
])('"%s" counts the whole category beside an entry named "%s"', (question, name) => {
  const transactions = [name, 'Uber'].map((merchant) => buildTestTransaction({ merchant, categoryId: 'transport' }));

  expect(answerQuestion(question, { transactions })?.count).toBe(2);
});

test.each([
  'what bills are due',
  'when is my credit card due',
  'how much is my card bill',
  'when is my Visa payment due',
  'فاتورة الفيزا كام',
  'دفعت فاتورة الكارت؟',
  'متى تستحق فاتورة البطاقة',
])('"%s" finds the bill of a card', (question) => {
  const notice = { kind: 'cardStatement', total: buildPounds(5000), dueDate: '2027-01-28' } as const;
  const texts = buildTestTexts([{ hour: -240, notice, capture: { walletId: 'card' } }]);
  const wallets = [buildTestWallet({ id: 'card', name: 'Visa', type: 'card' })];

  expect(answerQuestion(question, { wallets, ...texts })?.bills).toMatchObject([
    { amountMinor: 5000_00, dueDate: '2027-01-28' },
  ]);
});
