import { answerQuery, readQuestion, type Answer } from '@safi/core/insights';
import type { AccountData } from '@safi/core/records';
import {
  buildTestData,
  buildTestDebt,
  buildTestTransaction,
  buildTestWallet,
  TEST_LEDGER_ID,
  TEST_NOW,
  TEST_USER_ID,
} from '@safi/core/testing';

const LOAN = { amountMinor: 155_00, link: { kind: 'debt', id: 'khalid' } } as const;

const personalData = buildTestData({
  wallets: [
    buildTestWallet({ name: 'Al Rajhi', openingBalanceMinor: 9_000_00 }),
    buildTestWallet({ id: 'card', name: 'SNB Visa', type: 'card', cardKind: 'credit', openingBalanceMinor: 0 }),
  ],
  transactions: [
    { merchant: 'Noura Saleh', type: 'transfer' as const, categoryId: 'other', amountMinor: 3_000_00 },
    { merchant: 'Jarir Bookstore', categoryId: 'shopping', amountMinor: 450_00 },
    { merchant: 'Rove Hotel', categoryId: 'travel', amountMinor: 1_500_00, walletId: 'card', tripId: 'dubai' },
    LOAN,
    { ...LOAN, type: 'income' as const, direction: 'credit' as const },
  ].map(buildTestTransaction),
  debts: [buildTestDebt({ id: 'khalid', name: 'Khalid' })],
  trips: [
    {
      id: 'dubai',
      ledgerId: TEST_LEDGER_ID,
      name: 'Dubai',
      startDate: '2027-01-14',
      endDate: '2027-01-17',
      currency: 'EGP',
      budget: { amountMinor: 4_000_00, currency: 'EGP' },
    },
  ],
});

const sharedData: AccountData = {
  ...personalData,
  ledger: {
    ...personalData.ledger,
    isShared: true,
    memberIds: [TEST_USER_ID, 'noura'],
    memberNames: [
      { userId: TEST_USER_ID, displayName: 'Faisal' },
      { userId: 'noura', displayName: 'Noura' },
    ],
  },
  transactions: personalData.transactions.map((partition) => ({
    ...partition,
    records: partition.records.map((record) =>
      record.categoryId === 'shopping' ? { ...record, createdBy: 'noura' } : record,
    ),
  })),
};

function answerQuestion(data: AccountData, question: string) {
  const reading = readQuestion(data, question, '2027-01-15');
  return reading.isRead ? answerQuery(data, reading.query, TEST_NOW) : undefined;
}

describe('in the personal ledger', () => {
  test.each<[string, Answer]>([
    ['How much did I send Noura?', { outcome: 'merchantTotal', amountMinor: 3_000_00 }],
    ['كم حولت لنورة', { outcome: 'merchantTotal', amountMinor: 3_000_00 }],
    ['Did Khalid pay me back?', { outcome: 'settledDebts' }],
    ['مين له فلوس عندي؟', { outcome: 'noDebts' }],
    ['How much of my trip budget is left?', { outcome: 'withinLimit', amountMinor: 2_500_00 }],
    ['كم باقي من ميزانية رحلة دبي', { outcome: 'withinLimit', amountMinor: 2_500_00 }],
    ['how many days till I get paid', { outcome: 'nextPeriod', date: '2027-02-01' }],
    ['متى ينزل الراتب؟', { outcome: 'nextPeriod', date: '2027-02-01' }],
    ['Will my money last until the salary?', { outcome: 'paydayShortHistory' }],
    ['how much did I put on the credit card this month', { outcome: 'total', amountMinor: 1_500_00 }],
    ['كم علي للبطاقة؟', { outcome: 'walletBalance', amountMinor: -1_500_00 }],
    ['كم باقي في حساب الراجحي', { outcome: 'walletBalance', amountMinor: 5_550_00 }],
    ['متى آخر مرة رحت جرير؟', { outcome: 'lastPayment', amountMinor: 450_00 }],
  ])('"%s" is answered with %j', (question, expected) => {
    expect(answerQuestion(personalData, question)).toMatchObject(expected);
  });

  test.each(['How much did Noura spend this month?', 'كم صرفت نورة'])('"%s" is not answered', (question) => {
    expect(answerQuestion(personalData, question)).toBeUndefined();
  });
});

describe('in a shared ledger', () => {
  test.each(['How much did Noura spend this month?', 'What has Noura spent on shopping?', 'كم صرفت نورة'])(
    '"%s" counts only that member',
    (question) => {
      expect(answerQuestion(sharedData, question)?.amountMinor).toBe(450_00);
    },
  );

  test("a total lists each member's part", () => {
    expect(answerQuestion(sharedData, 'How much did I spend?')?.members).toEqual([
      { spenderId: TEST_USER_ID, amountMinor: 4_500_00 },
      { spenderId: 'noura', amountMinor: 450_00 },
    ]);
  });
});
