import { findWallet } from '@safi/core/ledger';
import {
  getInstallmentOccurrence,
  listInstallmentProgress,
  planCatchUp,
  planPayOccurrence,
  planSaveInstallmentPlan,
  proposeInstallmentPlan,
} from '@safi/core/plans';
import {
  buildTestAlert,
  buildTestRule,
  buildTestTransaction,
  createTestInbox,
  TEST_NOW,
  TEST_WALLETS,
  type TestInbox,
  type TestRecords,
} from '@safi/core/testing';

import { checkBalance } from './checkBalance';

function createInbox(records: TestRecords = {}) {
  return createTestInbox({ wallets: [{ ...TEST_WALLETS[0]!, openingBalanceMinor: 9_000_00 }], ...records });
}

function receivePurchase(inbox: TestInbox, amount: number, balance: number, minute = 60) {
  const text = `Your card 7713 was charged EGP ${amount} at GOURMET. Available balance EGP ${balance}`;
  inbox.receiveAlerts([buildTestAlert(text, minute)]);
}

function convertLatestPurchase(inbox: TestInbox) {
  inbox.commitPlan((data) =>
    planSaveInstallmentPlan(data, proposeInstallmentPlan(data, inbox.listTransactions()[0]!, 6)),
  );
}

function checkWallet(inbox: TestInbox) {
  return checkBalance(inbox.getData(), findWallet(inbox.getData(), 'bank')!);
}

describe('a converted purchase of 1,200 from a bank text', () => {
  function createConvertedInbox() {
    const inbox = createInbox();
    receivePurchase(inbox, 1_200, 7_800, 0);
    convertLatestPurchase(inbox);
    return inbox;
  }

  test('is no difference', () => {
    expect(checkWallet(createConvertedInbox())?.status).toBe('matches');
  });

  test('is no difference after the bank reverses its debit', () => {
    const inbox = createConvertedInbox();

    receivePurchase(inbox, 50, 8_950);

    expect(checkWallet(inbox)?.status).toBe('matches');
  });

  test.each([7_750, 7_550])('with one payment marked as paid matches a balance of %i', (balance) => {
    const inbox = createConvertedInbox();
    const [progress] = listInstallmentProgress(inbox.getData());
    const occurrence = getInstallmentOccurrence(progress!, progress!.nextInstallment!);
    inbox.commitPlan((data, now) => planPayOccurrence(data, occurrence, now), TEST_NOW + 1);

    receivePurchase(inbox, 50, balance);

    expect(checkWallet(inbox)?.status).toBe('matches');
  });

  test('is not part of the amount of a missing entry', () => {
    const inbox = createConvertedInbox();

    receivePurchase(inbox, 50, 7_720);

    expect(checkWallet(inbox)).toMatchObject({ status: 'differs', differenceMinor: -30_00 });
  });
});

test.each([8_950, 7_750])('a converted typed purchase of 1,200 matches a balance of %i', (balance) => {
  const inbox = createInbox({ transactions: [buildTestTransaction({ amountMinor: 1_200_00 })] });
  convertLatestPurchase(inbox);

  receivePurchase(inbox, 50, balance);

  expect(checkWallet(inbox)?.status).toBe('matches');
});

test.each([8_950, 4_450])('posted rent of 4,500 with no bank text yet matches a balance of %i', (balance) => {
  const inbox = createInbox({ recurringRules: [buildTestRule({ startDate: '2027-01-15' })] });
  inbox.commitPlan(planCatchUp);

  receivePurchase(inbox, 50, balance);

  expect(checkWallet(inbox)?.status).toBe('matches');
});
