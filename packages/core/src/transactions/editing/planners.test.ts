import { DAY_MS } from '@safi/core/calendar';
import { planAcceptCapture, planIngestAlerts, planUndoCaptures } from '@safi/core/capture';
import { findWallet, getRangeTotals, getWalletBalance } from '@safi/core/ledger';
import { findInPartitions, type AccountData, type RecordChange, type Transaction } from '@safi/core/records';
import { buildTestTransaction, buildTestWallet, createTestAccount, TEST_NOW, TEST_TIME_ZONE } from '@safi/core/testing';

import { toTransactionEntry } from './entry';
import { planCreateTransaction } from './planCreateTransaction';
import { planDeleteTransactions, planRestoreTransactions } from './planDeleteTransactions';
import { planCorrectEarlier, planEditTransaction } from './planEditTransaction';
import { planRecategorize, planUndoRecategorize } from './planRecategorize';
import { planUpdateTransaction } from './planUpdateTransaction';
import { planSplitTransaction } from './splits';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const PURCHASE_TEXT = 'Your card 4417 was charged EGP 120.00 at ZOOBA.';
const PURCHASE = { id: 'purchase' };
const REFUND = { id: 'refund', type: 'income', direction: 'credit', isRefund: true, refundOfId: 'purchase' } as const;
const SPLITS = [
  { categoryId: 'gifts', amountMinor: 7_000 },
  { categoryId: 'health', amountMinor: 3_000 },
];

function createLedger(...transactions: Partial<Transaction>[]) {
  const { getData, commitChanges } = createTestAccount({
    wallets: [
      buildTestWallet({ last4: ['4417'] }),
      buildTestWallet({ id: 'savings', name: 'Savings', last4: ['8820'] }),
    ],
    transactions: transactions.map(buildTestTransaction),
  });
  function commitPlan(plan: (data: AccountData) => readonly RecordChange[]) {
    commitChanges(plan(getData()), TEST_NOW);
  }
  function listTransactions() {
    return getData().transactions.flatMap(({ records }) => records);
  }
  function receiveText(text: string, receivedAt = TEST_NOW) {
    commitPlan(
      (data) => planIngestAlerts(data, [{ text, sender: 'CIB', channel: 'sms', receivedAt }], TEST_NOW).changes,
    );
  }
  function postText(text: string, receivedAt = TEST_NOW) {
    receiveText(text, receivedAt);
    const capture = getData().captures[0]!.records.find(({ state }) => state === 'pending')!;
    commitPlan((data) => planAcceptCapture(data, capture.id, TEST_NOW));
    return listTransactions().find(({ captureId }) => captureId === capture.id)!;
  }
  const findTransaction = (id: string) => findInPartitions(getData().transactions, id);
  return { getData, commitPlan, listTransactions, receiveText, postText, findTransaction };
}

describe('planCreateTransaction', () => {
  const entry = toTransactionEntry(buildTestTransaction(), TEST_TIME_ZONE);

  test('counts the day toward the streak', () => {
    const { commitPlan, getData } = createLedger();

    commitPlan((data) => planCreateTransaction(data, { id: 'new', entry }, TEST_NOW));

    expect(getData().activeDays).toMatchObject([{ id: '2027-01-15' }]);
  });

  test('debits the amount and fee of a transfer and credits the received amount', () => {
    const { commitPlan, getData } = createLedger();
    const transfer = {
      ...entry,
      kind: 'transfer',
      counterpartWalletId: 'savings',
      counterpartAmountMinor: 9_900,
      feeMinor: 300,
    } as const;

    commitPlan((data) => planCreateTransaction(data, { id: 'new', entry: transfer }, TEST_NOW));

    expect(getData().wallets.map((wallet) => getWalletBalance(getData(), wallet))).toEqual([-10_300, 9_900]);
  });

  test.each([
    [10_00, 0],
    [4_00, 303_00],
  ])(
    'converts a refund of %i cents at the rate of its purchase, which leaves %i spent',
    (amountMinor, expectedMinor) => {
      const { commitPlan, getData } = createLedger({
        ...PURCHASE,
        currency: 'USD',
        amountMinor: 10_00,
        billedCurrency: 'EGP',
        billedMinor: 505_00,
      });
      const refundEntry = { ...entry, kind: 'refund', currency: 'USD', amountMinor } as const;

      commitPlan((data) =>
        planCreateTransaction(data, { id: 'new', entry: refundEntry, refundOfId: PURCHASE.id }, TEST_NOW),
      );

      expect(getRangeTotals(getData(), JANUARY).spentMinor).toBe(expectedMinor);
    },
  );

  test('gives a whole refund the splits and the budget exclusion of its purchase', () => {
    const { commitPlan, findTransaction } = createLedger({ ...PURCHASE, splits: SPLITS, isExcludedFromBudget: true });

    commitPlan((data) =>
      planCreateTransaction(data, { id: 'new', entry: { ...entry, kind: 'refund' }, refundOfId: 'purchase' }, TEST_NOW),
    );

    expect(findTransaction('new')).toMatchObject({
      refundOfId: 'purchase',
      splits: SPLITS,
      isExcludedFromBudget: true,
    });
  });
});

describe('planEditTransaction', () => {
  test('makes the next text of the merchant follow a corrected category', () => {
    const { commitPlan, postText } = createLedger();
    const { id } = postText(PURCHASE_TEXT, TEST_NOW - 3 * DAY_MS);

    commitPlan((data) => planEditTransaction(data, id, { categoryId: 'gifts', merchant: 'Team lunch' }, TEST_NOW));

    expect(postText(PURCHASE_TEXT)).toMatchObject({ categoryId: 'gifts' });
  });

  test('learns nothing from a typed transaction', () => {
    const { commitPlan, getData } = createLedger({ ...PURCHASE, merchant: 'Zooba' });

    commitPlan((data) => planEditTransaction(data, 'purchase', { categoryId: 'gifts' }, TEST_NOW));

    expect(getData().merchantRules).toEqual([]);
  });

  test('moves a refund to the new category of its purchase', () => {
    const { commitPlan, findTransaction } = createLedger(PURCHASE, REFUND);

    commitPlan((data) => planEditTransaction(data, 'purchase', { categoryId: 'gifts' }, TEST_NOW));

    expect(findTransaction('refund')?.categoryId).toBe('gifts');
  });

  test('unlinks the refund of a purchase that becomes income', () => {
    const { commitPlan, findTransaction } = createLedger(PURCHASE, REFUND);

    commitPlan((data) => planEditTransaction(data, 'purchase', { kind: 'income', categoryId: 'salary' }, TEST_NOW));

    expect(findTransaction('refund')).toMatchObject({ refundOfId: undefined, categoryId: 'food' });
  });

  test('credits a wallet once when a debit becomes a transfer whose other side was captured', () => {
    const { commitPlan, getData, postText } = createLedger();
    const debit = postText('Transfer of EGP 500.00 from your account 4417 to KARIM ADEL.', TEST_NOW - 60_000);
    postText('EGP 500.00 was credited to your account 8820 from HODA SAMI.');

    commitPlan((data) =>
      planEditTransaction(data, debit.id, { kind: 'transfer', counterpartWalletId: 'savings' }, TEST_NOW),
    );

    expect(getWalletBalance(getData(), findWallet(getData(), 'savings')!)).toBe(50_000);
  });

  test('rejects the transaction of another member', () => {
    const data = createLedger(PURCHASE).getData();
    const memberData = { ...data, profile: { ...data.profile, id: 'member' } };

    expect(() => planEditTransaction(memberData, 'purchase', { note: 'Mine' }, TEST_NOW)).toThrow(RangeError);
  });
});

test('planCorrectEarlier changes the other captured transactions of the merchant', () => {
  const { commitPlan, findTransaction, postText } = createLedger();
  const earlier = postText(PURCHASE_TEXT, TEST_NOW - 3 * DAY_MS);
  const corrected = postText(PURCHASE_TEXT);

  commitPlan((data) => planCorrectEarlier(data, corrected, { categoryId: 'gifts' }, TEST_NOW));

  expect(findTransaction(earlier.id)?.categoryId).toBe('gifts');
});

test('planUpdateTransaction excludes a refund from the budget with its purchase', () => {
  const { commitPlan, getData } = createLedger(PURCHASE, REFUND);

  commitPlan((data) => planUpdateTransaction(data, 'purchase', { isExcludedFromBudget: true }));

  expect(getRangeTotals(getData(), JANUARY, 'budget').spentMinor).toBe(0);
});

describe('planSplitTransaction', () => {
  test('splits a whole refund with its purchase', () => {
    const { commitPlan, getData } = createLedger(PURCHASE, REFUND);

    commitPlan((data) => planSplitTransaction(data, 'purchase', SPLITS));

    expect(Object.fromEntries(getRangeTotals(getData(), JANUARY).spentByCategory)).toEqual({ gifts: 0, health: 0 });
  });

  test('stores a single part as a plain category', () => {
    const { commitPlan, findTransaction } = createLedger({ ...PURCHASE, splits: SPLITS });

    commitPlan((data) => planSplitTransaction(data, 'purchase', [{ categoryId: 'fuel', amountMinor: 10_000 }]));

    expect(findTransaction('purchase')).toMatchObject({ categoryId: 'fuel', splits: undefined });
  });

  test('rejects parts that differ from the amount', () => {
    const data = createLedger({ ...PURCHASE, amountMinor: 10_001 }).getData();

    expect(() => planSplitTransaction(data, 'purchase', SPLITS)).toThrow('must sum');
  });
});

describe('deleting', () => {
  test('restores every field of a deleted transaction', () => {
    const { commitPlan, findTransaction, postText } = createLedger();
    const transaction = postText(PURCHASE_TEXT);
    commitPlan((data) => planDeleteTransactions(data, [transaction.id]));

    commitPlan((data) => planRestoreTransactions(data, [transaction.id]));

    expect(findTransaction(transaction.id)).toEqual({ ...transaction, updatedAt: expect.any(Number) });
  });

  test('keeps a transaction deleted when its text is delivered again', () => {
    const { commitPlan, listTransactions, postText, receiveText } = createLedger();
    const { id } = postText(PURCHASE_TEXT);
    commitPlan((data) => planDeleteTransactions(data, [id]));

    receiveText(PURCHASE_TEXT);

    expect(listTransactions()).toEqual([]);
  });

  test.each([
    ['wallet was deleted', { id: 'bank', deleted: true }],
    ['counterpart wallet was deleted', { id: 'savings', deleted: true }],
    ['wallet changed its currency', { id: 'bank', currency: 'USD' }],
  ])('does not restore a transaction whose %s', (_name, walletFields) => {
    const { commitPlan, getData } = createLedger({ id: 'transfer', counterpartWalletId: 'savings' });
    commitPlan((data) => planDeleteTransactions(data, ['transfer']));
    commitPlan(() => [{ collection: 'wallets', record: buildTestWallet(walletFields) }]);

    expect(planRestoreTransactions(getData(), ['transfer'])).toEqual([]);
  });

  test('does not restore a transaction whose capture is back in the inbox', () => {
    const { commitPlan, getData, postText } = createLedger();
    const { id, captureId } = postText(PURCHASE_TEXT);
    commitPlan((data) => planUndoCaptures(data, [captureId!], TEST_NOW));

    expect(planRestoreTransactions(getData(), [id])).toEqual([]);
  });
});

describe('planRecategorize', () => {
  test('skips income and own movements for an expense category', () => {
    const income = { id: 'income', type: 'income', direction: 'credit' } as const;
    const data = createLedger(PURCHASE, income, { id: 'atm', type: 'atm' }).getData();

    expect(planRecategorize(data, ['purchase', 'income', 'atm'], 'gifts')).toMatchObject([{ record: PURCHASE }]);
  });

  test('is undone without reverting a later edit of another field', () => {
    const { commitPlan, findTransaction, getData } = createLedger({ ...PURCHASE, splits: SPLITS });
    const previousData = getData();
    const changes = planRecategorize(previousData, ['purchase'], 'fuel');
    commitPlan(() => changes);
    commitPlan((data) => planEditTransaction(data, 'purchase', { note: 'Kept' }, TEST_NOW));

    commitPlan((data) => planUndoRecategorize(data, previousData, changes));

    expect(findTransaction('purchase')).toMatchObject({ categoryId: 'food', splits: SPLITS, note: 'Kept' });
  });

  test('is undone together with the merchant rule that it taught', () => {
    const { commitPlan, getData, postText } = createLedger();
    const { id } = postText(PURCHASE_TEXT);
    const previousData = getData();
    const changes = planRecategorize(previousData, [id], 'gifts');
    commitPlan(() => changes);
    expect(getData().merchantRules).toHaveLength(1);

    commitPlan((data) => planUndoRecategorize(data, previousData, changes));

    expect(getData().merchantRules).toEqual([]);
  });
});
