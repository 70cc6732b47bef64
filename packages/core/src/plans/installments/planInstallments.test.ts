import { planAnswerOccurrence } from '@safi/core/capture';
import { calculateTotals, type MemoryAccount } from '@safi/core/ledger';
import { findInPartitions, type InstallmentPlan, type Transaction } from '@safi/core/records';
import {
  buildTestInstallmentPlan,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_NOW,
} from '@safi/core/testing';
import { planRestoreTransactions } from '@safi/core/transactions';
import { getNetWorth } from '@safi/core/wallets';

import { listUnpaidBills } from '../bills/listUnpaidBills';
import { planPayOccurrence } from '../schedule/planPayments';
import { getInstallmentOccurrence, listInstallmentProgress } from './installmentProgress';
import {
  planDeleteInstallmentPlan,
  planPayOffInstallments,
  planSaveInstallmentPlan,
  proposeInstallmentPlan,
} from './planInstallments';

const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };
const PURCHASE = buildTestTransaction({ id: 'purchase', amountMinor: 1_000_00, categoryId: 'shopping' });

const getProgress = (account: MemoryAccount) => listInstallmentProgress(account.getData())[0]!;
const getPurchase = (account: MemoryAccount) => findInPartitions(account.getData().transactions, 'purchase')!;

function getFigures(account: MemoryAccount) {
  const data = account.getData();
  const { spentMinor } = calculateTotals(
    data.transactions.flatMap(({ records }) => records),
    'EGP',
  );
  return { spentMinor, netWorthMinor: getNetWorth(data, TEST_NOW).totalMinor };
}

function convertPurchase(account: MemoryAccount, terms: Partial<InstallmentPlan> = {}) {
  const plan = { ...proposeInstallmentPlan(account.getData(), getPurchase(account), 12), ...terms };
  account.commitChanges(planSaveInstallmentPlan(account.getData(), plan), TEST_NOW);
  return account;
}

function createConvertedAccount(terms?: Partial<InstallmentPlan>) {
  return convertPurchase(createTestAccount({ wallets: [buildTestWallet()], transactions: [PURCHASE] }), terms);
}

function payNextInstallment(account: MemoryAccount, occurredAt = TEST_NOW) {
  const progress = getProgress(account);
  const occurrence = getInstallmentOccurrence(progress, progress.nextInstallment!);
  account.commitChanges(planPayOccurrence(account.getData(), occurrence, TEST_NOW, occurredAt), TEST_NOW);
}

function editPurchase(account: MemoryAccount, fields: Partial<Transaction>) {
  account.commitChanges([{ collection: 'transactions', record: { ...getPurchase(account), ...fields } }], TEST_NOW);
}

function deletePlan(account: MemoryAccount) {
  account.commitChanges(planDeleteInstallmentPlan(account.getData(), getProgress(account).plan.id), TEST_NOW);
}

function payOffPlan(account: MemoryAccount) {
  account.commitChanges(planPayOffInstallments(account.getData(), getProgress(account).plan.id, TEST_NOW), TEST_NOW);
}

test('a fee lowers net worth at once', () => {
  expect(getFigures(createConvertedAccount({ feeMinor: 200_00 }))).toEqual({ spentMinor: 0, netWorthMinor: -1_200_00 });
});

test('a payment is spending and leaves net worth unchanged', () => {
  const account = createConvertedAccount();

  payNextInstallment(account);

  expect(getFigures(account)).toEqual({ spentMinor: 83_33, netWorthMinor: -1_000_00 });
});

test('a payment from before the opening balance leaves net worth unchanged', () => {
  const account = createTestAccount({
    wallets: [buildTestWallet({ openingBalanceMinor: 5_000_00, openingBalanceAt: TEST_NOW })],
    transactions: [buildTestTransaction({ id: 'purchase', amountMinor: 1_000_00, localDate: '2026-10-15' })],
  });
  convertPurchase(account);

  payNextInstallment(account, Date.parse('2026-11-15T10:00:00Z'));

  expect(getFigures(account).netWorthMinor).toBe(5_000_00);
});

test('the unpaid installments are bills', () => {
  const account = createConvertedAccount({ paymentCount: 3 });
  payNextInstallment(account);

  expect(listUnpaidBills(account.getData(), YEAR).map(({ dueDate }) => dueDate)).toEqual(['2027-03-15', '2027-04-15']);
});

test('a payoff completes the plan with the spending of the purchase', () => {
  const account = createConvertedAccount();
  payNextInstallment(account);

  payOffPlan(account);

  expect(getProgress(account).status).toBe('completed');
  expect(getFigures(account)).toEqual({ spentMinor: 1_000_00, netWorthMinor: -1_000_00 });
});

test('undoing the conversion counts the purchase once', () => {
  const account = createConvertedAccount();
  payNextInstallment(account);

  deletePlan(account);

  expect(getFigures(account)).toEqual({ spentMinor: 1_000_00, netWorthMinor: -1_000_00 });
});

test('a payment keeps its number when the due dates move', () => {
  const account = createConvertedAccount();
  payNextInstallment(account);

  convertPurchase(account, { startDate: '2027-01-15' });
  payNextInstallment(account);

  expect(getProgress(account)).toMatchObject({ paidCount: 2, nextInstallment: { number: 3, dueDate: '2027-03-15' } });
});

describe('a change to the purchase', () => {
  test('a new amount changes the payments', () => {
    const account = createConvertedAccount();

    editPurchase(account, { amountMinor: 1_200_00 });

    expect(getProgress(account)).toMatchObject({ remainingMinor: 1_200_00, nextInstallment: { amountMinor: 100_00 } });
  });

  test('a new currency keeps the ratio of the fee to the price', () => {
    const account = createConvertedAccount({ feeMinor: 100_00 });

    editPurchase(account, { amountMinor: 20_00, currency: 'USD' });

    expect(getProgress(account).totalMinor).toBe(22_00);
  });

  test('a deletion cancels what is unpaid and keeps the payments', () => {
    const account = createConvertedAccount();
    payNextInstallment(account);

    editPurchase(account, { deleted: true });

    expect(listUnpaidBills(account.getData(), YEAR)).toEqual([]);
    expect(getFigures(account)).toEqual({ spentMinor: 83_33, netWorthMinor: -83_33 });
  });

  test('a purchase that is restored after its plan was deleted counts in full', () => {
    const account = createConvertedAccount();
    editPurchase(account, { deleted: true });
    deletePlan(account);

    account.commitChanges(planRestoreTransactions(account.getData(), ['purchase']), TEST_NOW);

    expect(getFigures(account).spentMinor).toBe(1_000_00);
  });

  test('a whole refund and a payoff cancel out', () => {
    const account = createConvertedAccount();
    const refund = {
      ...PURCHASE,
      id: 'refund',
      type: 'income',
      direction: 'credit',
      isRefund: true,
      refundOfId: 'purchase',
    } as const;
    account.commitChanges([{ collection: 'transactions', record: refund }], TEST_NOW);

    payOffPlan(account);

    expect(getFigures(account)).toEqual({ spentMinor: 0, netWorthMinor: 0 });
  });
});

test('a plan with no purchase owes what its prior payments left', () => {
  const account = createTestAccount({
    wallets: [buildTestWallet()],
    installmentPlans: [buildTestInstallmentPlan({ priorPaymentCount: 10 })],
  });

  expect(getFigures(account)).toEqual({ spentMinor: 0, netWorthMinor: -166_70 });
});

describe('the payment of a split purchase', () => {
  const splits = [
    { categoryId: 'shopping', amountMinor: 750_00 },
    { categoryId: 'health', amountMinor: 250_00 },
  ];
  const expectedSplits = [
    { categoryId: 'shopping', amountMinor: 75_00 },
    { categoryId: 'health', amountMinor: 25_00 },
  ];

  function createSplitAccount() {
    const transactions = [{ ...PURCHASE, splits }, buildTestTransaction({ id: 'debit', amountMinor: 100_00 })];
    return convertPurchase(createTestAccount({ wallets: [buildTestWallet()], transactions }), { paymentCount: 10 });
  }

  test('is split in the same proportions when it is marked as paid', () => {
    const account = createSplitAccount();

    payNextInstallment(account);

    expect(getProgress(account).installments[0]?.payment?.splits).toEqual(expectedSplits);
  });

  test('is split in the same proportions when it is linked', () => {
    const account = createSplitAccount();
    const progress = getProgress(account);
    const occurrence = getInstallmentOccurrence(progress, progress.nextInstallment!);

    expect(
      planAnswerOccurrence(account.getData(), { transactionId: 'debit', occurrence, verdict: 'same' }, TEST_NOW),
    ).toMatchObject([{ record: { splits: expectedSplits } }]);
  });
});
