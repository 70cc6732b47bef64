import type { AccountData } from '@safi/core/records';
import {
  buildTestData,
  buildTestTransaction,
  buildTestWallet,
  TEST_LEDGER_ID,
  TEST_NOW,
  type TestRecords,
} from '@safi/core/testing';

import { EMPTY_DRAFT } from '../draft';
import { planQuickAdd } from '../planQuickAdd';
import { previewQuickAdd, sumRows } from './previewQuickAdd';

const bank = buildTestWallet({ name: 'Everyday', last4: ['2046'], institutionId: 'eg-cib' });
const wallets = [
  bank,
  buildTestWallet({ id: 'pocket', name: 'Pocket', type: 'cash' }),
  buildTestWallet({ id: 'platinum', name: 'Platinum', type: 'card', last4: ['7781'] }),
  buildTestWallet({ id: 'abroad', name: 'Abroad', currency: 'USD' }),
];

function previewText(text: string, data = buildTestData({ wallets })) {
  return previewQuickAdd(data, { ...EMPTY_DRAFT, text }, TEST_NOW);
}

function previewTransaction(text: string, records: TestRecords = {}) {
  return previewText(text, buildTestData({ wallets, ...records }))[0]?.transaction;
}

function buildMemberData(records: TestRecords): AccountData {
  const data = buildTestData(records);
  return { ...data, ledger: { ...data.ledger, isShared: true, ownerId: 'owner' } };
}

describe('wallet', () => {
  test.each([
    ['tea 15', 'pocket'],
    ['salary 9000', 'bank'],
    ['tea 15 on platinum', 'platinum'],
    ['tea 15 from CIB', 'bank'],
    ['شاي ١٥ بالبطاقة', 'platinum'],
    ['tea 15 card ending in 2046', 'bank'],
    ['tea 15 on 7781', 'platinum'],
    ['tea $3', 'abroad'],
    ['rent 7781', 'pocket'],
  ])('%j goes to %s', (text, walletId) => {
    expect(previewTransaction(text)?.walletId).toBe(walletId);
  });

  test('follows the wallet last typed for the same description', () => {
    const transactions = [
      buildTestTransaction({ merchant: 'Gym', walletId: 'platinum' }),
      buildTestTransaction({ walletId: 'pocket' }),
      buildTestTransaction({ walletId: 'pocket' }),
    ];

    expect(previewTransaction('gym 400', { transactions })?.walletId).toBe('platinum');
  });

  test('follows the wallet that the user types most', () => {
    expect(previewTransaction('tea 15', { transactions: [buildTestTransaction()] })?.walletId).toBe('bank');
  });

  test('skips an archived wallet', () => {
    const archivedCash = buildTestWallet({ id: 'pocket', type: 'cash', archived: true });

    expect(previewTransaction('tea 15', { wallets: [archivedCash, bank] })?.walletId).toBe('bank');
  });

  test('a named wallet gives its currency', () => {
    expect(previewTransaction('tea 3 from abroad')?.currency).toBe('USD');
  });

  test('a withdrawal moves money from the bank to cash', () => {
    expect(previewTransaction('withdrew 500')).toMatchObject({ walletId: 'bank', counterpartWalletId: 'pocket' });
  });
});

describe('category', () => {
  const pets = {
    id: 'pets',
    ledgerId: TEST_LEDGER_ID,
    name: 'Cat',
    nameAr: 'قطة',
    icon: 'cat',
    tint: 'teal',
    kind: 'expense',
  } as const;

  test("the user's own category outranks a built-in word", () => {
    expect(previewTransaction('أكل القطة ٩٠', { categories: [pets] })?.categoryId).toBe('pets');
  });

  test('an archived category is not chosen', () => {
    expect(previewTransaction('cat 90', { categories: [{ ...pets, archived: true }] })?.categoryId).toBe('other');
  });

  test('a past choice outranks a built-in word', () => {
    const transactions = [buildTestTransaction({ merchant: 'Tea', categoryId: 'groceries' })];

    expect(previewTransaction('tea 15', { transactions })?.categoryId).toBe('groceries');
  });

  test('an income category makes the row income', () => {
    expect(previewTransaction('bonus 900')).toMatchObject({ type: 'income', direction: 'credit' });
  });
});

describe('amount', () => {
  test.each([
    ['شاي ٥ د.إ', 'EGP', 'AED'],
    ['شاي ٥ د.أ', 'JOD', 'JOD'],
  ])('%j in a ledger of %s is in %s', (text, currency, expected) => {
    expect(previewText(text, buildTestData({}, { currency }))[0]?.transaction?.currency).toBe(expected);
  });

  test('"dinar" is the local dinar, with three decimals', () => {
    const [row] = previewText('شاي ١٫٢٥٠ دينار', buildTestData({}, { currency: 'KWD' }));

    expect(row?.transaction).toMatchObject({ amountMinor: 1250, currency: 'KWD' });
  });

  test.each(['tea 0', 'tea 1.2345', 'tea 1.2.3', 'tea 99999999999999999'])('%j is an error row', (text) => {
    expect(previewText(text)).toMatchObject([{ error: 'invalidAmount' }]);
  });

  test('the sum leaves out error rows', () => {
    expect(sumRows(previewText('tea 15, bus 9.50, pharmacy'))).toEqual({ amountMinor: 24_50, currency: 'EGP' });
  });

  test.each(['tea 15, hotel €90', 'tea 15, salary 9000'])('%j has no sum', (text) => {
    expect(sumRows(previewText(text))).toBeUndefined();
  });
});

describe('saving', () => {
  function listChangedCollections(text: string, data: AccountData) {
    return planQuickAdd(data, previewText(text, data), 'batch', TEST_NOW).map(({ collection }) => collection);
  }

  test('the first cash entry creates the Cash wallet', () => {
    expect(listChangedCollections('tea 15 cash', buildTestData({ wallets: [bank] }))).toEqual([
      'wallets',
      'transactions',
      'activeDays',
    ]);
  });

  test('a member of a shared ledger creates no Cash wallet', () => {
    expect(listChangedCollections('tea 15 cash', buildMemberData({ wallets: [bank] }))).toEqual([
      'transactions',
      'activeDays',
    ]);
  });

  test('a member of a ledger with no wallet gets an error row', () => {
    expect(previewText('tea 15', buildMemberData({}))).toMatchObject([{ error: 'missingWallet' }]);
  });
});
