import { planOnboarding, PRIOR_SPENDING_ID } from '@safi/core/account';
import { listWaitingCaptures, planAcceptCaptures, planIngestAlerts, previewWaitingTexts } from '@safi/core/capture';
import { createMemoryAccount, getTransactionsInRange, sumTransactionEffects } from '@safi/core/ledger';
import { findInPartitions, type AccountData, type RecordChange, type Transaction } from '@safi/core/records';
import { buildTestAlert, buildTestWallet, TEST_NOW, TEST_TIME_ZONE, TEST_USER_ID } from '@safi/core/testing';

import { planRepairs } from './planRepairs';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

const getSpentMinor = (data: AccountData) =>
  sumTransactionEffects(getTransactionsInRange(data, JANUARY), 'EGP').spentMinor;

/** Signs up on 15 January with 3,200 spent so far. */
function createAccount() {
  const account = createMemoryAccount(TEST_USER_ID);
  const profile = { userId: TEST_USER_ID, email: '', displayName: 'Mona', language: 'en', country: 'EG' } as const;
  const wallet = buildTestWallet({ type: 'bank', last4: ['4417'], openingBalanceAt: TEST_NOW });

  function commitAndRepair(changes: RecordChange[]) {
    account.commitChanges(changes, TEST_NOW);
    account.commitChanges(planRepairs(account.getData(), { now: TEST_NOW, findRecord: account.findRecord }), TEST_NOW);
  }

  function receivePurchase(amount: number, ageDayCount: number) {
    const alert = buildTestAlert(`Your debit card 4417 was charged EGP ${amount}.00 at ZARA`, -ageDayCount * 24 * 60);
    commitAndRepair(planIngestAlerts(account.getData(), [alert], TEST_NOW).changes);
  }

  function acceptPurchase(amount: number, ageDayCount: number) {
    receivePurchase(amount, ageDayCount);
    const captureIds = listWaitingCaptures(account.getData()).map(({ id }) => id);
    commitAndRepair(planAcceptCaptures(account.getData(), captureIds, TEST_NOW));
  }

  function editTransaction(id: string, fields: Partial<Transaction>) {
    const record = { ...findInPartitions(account.getData().transactions, id)!, ...fields };
    commitAndRepair([{ collection: 'transactions', record }]);
  }

  function deletePurchases() {
    for (const { id, captureId } of getTransactionsInRange(account.getData(), JANUARY))
      if (captureId) editTransaction(id, { deleted: true });
  }

  const newAccount = { ...profile, currency: 'EGP', timeZone: TEST_TIME_ZONE, monthStartDay: 1 };
  commitAndRepair(planOnboarding(newAccount, { wallet, priorSpendingMinor: 3_200_00 }, TEST_NOW));
  return { getData: account.getData, receivePurchase, acceptPurchase, editTransaction, deletePurchases };
}

test.each([
  ['a purchase that the typed total includes', 500, 5, 3_200_00],
  ['a purchase above the typed total', 4000, 5, 4_000_00],
  ['a purchase after the sign-up', 500, 0, 3_700_00],
  ['a purchase of the month before', 500, 20, 3_200_00],
])('counts the month right after accepting %s', (_name, amount, ageDayCount, expectedMinor) => {
  const { acceptPurchase, getData } = createAccount();

  acceptPurchase(amount, ageDayCount);

  expect(getSpentMinor(getData())).toBe(expectedMinor);
});

test('counts a waiting text of those days once', () => {
  const { receivePurchase, getData } = createAccount();

  receivePurchase(4000, 5);

  expect(getSpentMinor(previewWaitingTexts(getData(), '2027-01-15'))).toBe(4_000_00);
});

test("takes the bank's total from a history that covers the month", () => {
  const { acceptPurchase, getData } = createAccount();

  acceptPurchase(100, 20);
  acceptPurchase(2900, 2);

  expect(getSpentMinor(getData())).toBe(2_900_00);
});

test('keeps the typed total when the history ends early in the month', () => {
  const { acceptPurchase, getData } = createAccount();

  acceptPurchase(100, 20);
  acceptPurchase(200, 12);

  expect(getSpentMinor(getData())).toBe(3_200_00);
});

test.each([500, 4000])('restores the typed total when a purchase of %d is removed', (amount) => {
  const { acceptPurchase, deletePurchases, getData } = createAccount();
  acceptPurchase(amount, 5);

  deletePurchases();

  expect(getSpentMinor(getData())).toBe(3_200_00);
});

test('does not restore a total that the user deleted', () => {
  const { acceptPurchase, editTransaction, getData } = createAccount();
  acceptPurchase(500, 5);

  editTransaction(PRIOR_SPENDING_ID, { deleted: true });

  expect(getSpentMinor(getData())).toBe(500_00);
});
