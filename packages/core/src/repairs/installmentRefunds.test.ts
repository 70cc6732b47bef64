import { calculateTotals, type MemoryAccount } from '@safi/core/ledger';
import { listInstallmentProgress, planDeleteInstallmentPlan, planSaveInstallmentPlan } from '@safi/core/plans';
import type { Draft, Transaction } from '@safi/core/records';
import {
  buildTestInstallmentPlan,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  listTransactions,
  TEST_NOW,
} from '@safi/core/testing';
import { planDeleteTransactions, planRestoreTransactions } from '@safi/core/transactions';
import { getNetWorth } from '@safi/core/wallets';

import { planRepairs } from './planRepairs';

const getSpent = (account: MemoryAccount) => calculateTotals(listTransactions(account), 'EGP').spentMinor;
const getProgress = (account: MemoryAccount) => listInstallmentProgress(account.getData())[0]!;

function commitAndRepair(account: MemoryAccount, changes: Parameters<MemoryAccount['commitChanges']>[0]) {
  account.commitChanges(changes, TEST_NOW);
  account.commitChanges(planRepairs(account.getData(), { now: TEST_NOW, findRecord: account.findRecord }), TEST_NOW);
  return account;
}

/** An EGP 6,000 purchase in 12 payments. */
function createAccount(transactions: Draft<Transaction>[], feeMinor = 0) {
  const purchase = buildTestTransaction({ id: 'purchase', amountMinor: 6_000_00, installmentPlanId: 'phonePlan' });
  const account = createTestAccount({
    wallets: [buildTestWallet(), buildTestWallet({ id: 'savings', name: 'Savings' })],
    installmentPlans: [buildTestInstallmentPlan({ purchaseId: 'purchase', principalMinor: 6_000_00, feeMinor })],
    transactions: [purchase, ...transactions],
  });
  return commitAndRepair(account, []);
}

function buildRefund(amountMinor: number, id = 'refund') {
  return buildTestTransaction({
    id,
    amountMinor,
    type: 'income',
    direction: 'credit',
    isRefund: true,
    refundOfId: 'purchase',
  });
}

function buildBankPayment(amountMinor: number, walletId = 'bank') {
  const link = { kind: 'installment', id: 'phonePlan', dueDate: '2027-02-01' } as const;
  return buildTestTransaction({ amountMinor, walletId, link, source: 'sms' });
}

describe('a whole refund', () => {
  test.each([0, 600_00])('closes a plan with feeMinor %d', (feeMinor) => {
    const account = createAccount([buildRefund(6_000_00)], feeMinor);

    expect(getProgress(account)).toMatchObject({ status: 'refunded', remainingMinor: 0 });
  });

  test.each([
    ['before any payment', [buildRefund(6_000_00)]],
    ['after a payment', [buildBankPayment(500_00), buildRefund(6_000_00)]],
    ['in two parts', [buildRefund(1_000_00), buildRefund(5_000_00, 'rest')]],
  ])('%s leaves nothing spent', (_name, transactions) => {
    expect(getSpent(createAccount(transactions))).toBe(0);
  });

  test('restores net worth', () => {
    expect(getNetWorth(createAccount([buildRefund(6_000_00)]).getData(), TEST_NOW).totalMinor).toBe(0);
  });

  test('reopens the plan when it is deleted', () => {
    const account = createAccount([buildRefund(6_000_00)]);

    commitAndRepair(account, planDeleteTransactions(account.getData(), ['refund']));

    expect(getProgress(account).remainingMinor).toBe(6_000_00);
  });

  test('closes the plan again when it is restored', () => {
    const account = createAccount([buildRefund(6_000_00)]);
    commitAndRepair(account, planDeleteTransactions(account.getData(), ['refund']));

    commitAndRepair(account, planRestoreTransactions(account.getData(), ['refund']));

    expect(getProgress(account).status).toBe('refunded');
  });

  test('leaves the payments due once the user deletes its settlement', () => {
    const account = createAccount([buildRefund(6_000_00)]);
    const settlementId = getProgress(account).installments[0]!.payment!.id;

    commitAndRepair(account, planDeleteTransactions(account.getData(), [settlementId]));

    expect(getProgress(account).remainingMinor).toBe(6_000_00);
  });
});

test('a partial refund shortens the plan and keeps the next payment', () => {
  expect(getProgress(createAccount([buildRefund(1_000_00)]))).toMatchObject({
    remainingMinor: 5_000_00,
    nextInstallment: { dueDate: '2027-02-01', amountMinor: 500_00 },
  });
});

test('a refund reduces a plan that was undone and saved again', () => {
  const account = createAccount([buildRefund(1_000_00)]);
  const { plan } = getProgress(account);
  commitAndRepair(account, planDeleteInstallmentPlan(account.getData(), plan.id));

  commitAndRepair(account, planSaveInstallmentPlan(account.getData(), plan));

  expect(getProgress(account).remainingMinor).toBe(5_000_00);
});

describe.each(['bank', 'savings'])('undoing a plan that a bank text paid off from %s', (walletId) => {
  function undoPlan(feeMinor = 0) {
    const account = createAccount([buildBankPayment(6_000_00 + feeMinor, walletId)], feeMinor);
    return commitAndRepair(account, planDeleteInstallmentPlan(account.getData(), 'phonePlan'));
  }

  test('counts the purchase once', () => {
    expect(getSpent(undoPlan())).toBe(6_000_00);
  });

  test('keeps the paid fee as spending', () => {
    expect(getSpent(undoPlan(600_00))).toBe(6_600_00);
  });

  test('leaves net worth unchanged', () => {
    expect(getNetWorth(undoPlan().getData(), TEST_NOW).totalMinor).toBe(-6_000_00);
  });
});
