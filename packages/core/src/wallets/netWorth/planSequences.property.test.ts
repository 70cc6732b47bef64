import { addDays, MINUTE_MS } from '@safi/core/calendar';
import { buildTransaction, findWallet } from '@safi/core/ledger';
import {
  canConvertToInstallments,
  canLinkToPlan,
  getInstallmentOccurrence,
  getLastRecordedNumber,
  listCircleProgress,
  listInstallmentProgress,
  planAddMovement,
  planDeleteInstallmentPlan,
  planDeletePlan,
  planLinkTransaction,
  planPayOccurrence,
  planPayOffInstallments,
  planSaveCircle,
  planSaveDebt,
  planSaveGoal,
  planSaveInstallmentPlan,
  planUnlinkTransaction,
  proposeInstallmentPlan,
  toCircleOccurrence,
} from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import {
  planUndoChanges,
  type AccountData,
  type InstallmentPlan,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';
import {
  buildTestCircle,
  buildTestDebt,
  buildTestGoal,
  buildTestInstallmentPlan,
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  getPropertyParameters,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
} from '@safi/core/testing';
import { planDeleteTransactions, planEditTransaction, planRestoreTransactions } from '@safi/core/transactions';
import fc from 'fast-check';

import { planDeleteWallet } from '../planWallet';
import { getWalletRestriction } from '../walletRestriction';
import { getNetWorth } from './netWorth';

const TODAY = '2027-01-15';
const OPENING_MINOR = 50_000_00;
const EGP_PER_USD = 50;
const PARAMETERS = getPropertyParameters(25);

/** The random arguments of one action. `index` selects among the records that the action applies to. */
interface Step {
  index: number;
  amountMinor: number;
  currency: string;
  count: number;
  date: string;
  flag: boolean;
}

/** Returns undefined when `data` has no record that the action applies to. */
type Action = (data: AccountData, step: Step & { id: string; now: number }) => RecordChange[] | undefined;

const selectItem = <Item>(items: readonly Item[], { index }: Step) => items.at(index % items.length);
const selectWalletId = (data: AccountData, step: Step) => selectItem(data.wallets, step)!.id;
const listTransactions = (data: AccountData) => data.transactions.flatMap(({ records }) => records);

const LEDGER_ACTIONS: Record<string, Action> = {
  addPurchase: (data, step) => {
    const { id, amountMinor, currency } = step;
    const wallet = selectItem(data.wallets, step)!;
    const record = buildTransaction(data, { ...buildTestTransaction({ id, amountMinor, currency }), wallet });
    return [{ collection: 'transactions', record }];
  },
  editTransaction: (data, step) => {
    const transaction = selectItem(listTransactions(data), step);
    return transaction && planEditTransaction(data, transaction.id, { amountMinor: step.amountMinor }, step.now);
  },
  unlinkTransaction: (data, step) => {
    const transaction = selectItem(listTransactions(data), step);
    return transaction && planUnlinkTransaction(data, transaction.id);
  },
  deleteTransaction: (data, step) => {
    const transaction = selectItem(listTransactions(data), step);
    return transaction && planDeleteTransactions(data, [transaction.id]);
  },
  restoreTransaction: (data, step) => {
    const deletedTransactions = data.transactions.flatMap(({ deletedRecords }) => deletedRecords);
    const transaction = selectItem(deletedTransactions, step);
    return transaction && planRestoreTransactions(data, [transaction.id]);
  },
  deleteWallet: (data) => (getWalletRestriction(data, 'spare') ? undefined : planDeleteWallet(data, 'spare')),
};

const INSTALLMENT_ACTIONS: Record<string, Action> = {
  convertPurchase: (data, step) => {
    const purchase = selectItem(listTransactions(data).filter(canConvertToInstallments), step);
    return purchase && planSaveInstallmentPlan(data, proposeInstallmentPlan(data, purchase, step.count));
  },
  editPlan: (data, step) => {
    const progress = selectItem(listInstallmentProgress(data), step);
    if (!progress || progress.status === 'cancelled') return undefined;
    const paymentCount = step.count < getLastRecordedNumber(progress) ? progress.plan.paymentCount : step.count;
    const terms = { paymentCount, startDate: step.date, feeMinor: step.flag ? step.amountMinor : 0 };
    return planSaveInstallmentPlan(data, { ...progress.plan, ...terms });
  },
  payInstallment: (data, step) => {
    const progress = selectItem(listInstallmentProgress(data), step);
    if (!progress?.nextInstallment) return undefined;
    return planPayOccurrence(data, getInstallmentOccurrence(progress, progress.nextInstallment), step.now);
  },
  payOffPlan: (data, step) => {
    const plan = selectItem(data.installmentPlans, step);
    return plan && planPayOffInstallments(data, plan.id, step.now);
  },
  deletePlan: (data, step) => {
    const plan = selectItem(data.installmentPlans, step);
    return plan && planDeleteInstallmentPlan(data, plan.id);
  },
};

const DEBT_ACTIONS: Record<string, Action> = {
  createDebt: (data, step) => {
    const debt = buildTestDebt({ id: step.id, currency: step.currency, direction: step.flag ? 'iOwe' : 'owedToMe' });
    return planSaveDebt(data, { ...debt, loan: { ...step, walletId: selectWalletId(data, step) } }, step.now);
  },
  addMovement: (data, step) => {
    const debt = selectItem(data.debts, step);
    const movement = { ...step, isIncrease: step.flag, walletId: selectWalletId(data, step) };
    return debt && planAddMovement(data, debt, movement, step.now);
  },
  linkTransaction: (data, step) => {
    const debt = selectItem(data.debts, step);
    const transaction = listTransactions(data).find((candidate) => canLinkToPlan(data, candidate, 'debt'));
    return debt && transaction && planLinkTransaction(data, transaction.id, { kind: 'debt', id: debt.id });
  },
  deleteDebt: (data, step) => {
    const debt = selectItem(data.debts, step);
    return debt && planDeletePlan(data, 'debts', debt.id);
  },
};

const GOAL_ACTIONS: Record<string, Action> = {
  createGoal: (data, { id, amountMinor, currency, now }) =>
    planSaveGoal(data, { ...buildTestGoal({ id, currency }), openingMinor: amountMinor }, now),
  addTransfer: (data, step) => {
    const goal = selectItem(data.goals, step);
    const movement = { ...step, isIncrease: step.flag, walletId: 'bank', destinationWalletId: 'spare' };
    return goal && findWallet(data, 'spare') && planAddMovement(data, goal, movement, step.now);
  },
  deleteGoal: (data, step) => {
    const goal = selectItem(data.goals, step);
    return goal && planDeletePlan(data, 'goals', goal.id);
  },
};

const CIRCLE_ACTIONS: Record<string, Action> = {
  saveCircle: (data, { index, amountMinor, currency, count, date, flag, now }) => {
    const term = { memberCount: count, payoutMonth: (index % count) + 1, startDate: date };
    return planSaveCircle(
      data,
      buildTestCircle({ ...term, currency, contributionMinor: amountMinor, skipsOwnContribution: flag }),
      now,
    );
  },
  settleTransfer: (data, step) => {
    const [progress] = listCircleProgress(data);
    const transfer = progress?.transfers.find(({ isSettled }) => !isSettled);
    if (!progress || !transfer) return undefined;
    const occurrence = { ...toCircleOccurrence(progress.circle, transfer), walletId: selectWalletId(data, step) };
    return planPayOccurrence(data, occurrence, step.now);
  },
  deleteCircle: (data) => planDeletePlan(data, 'circles', 'circle'),
};

function createSequenceArbitrary(actions: Record<string, Action>) {
  const stepArbitrary = fc.record({
    actionName: fc.constantFrom(...Object.keys(actions)),
    index: fc.nat(11),
    // Every count times `EGP_PER_USD` divides every amount, so no payment or conversion is rounded.
    amountMinor: fc.integer({ min: 1, max: 50 }).map((factor) => factor * 12_00),
    currency: fc.constantFrom('EGP', 'USD'),
    count: fc.constantFrom(2, 3, 4),
    date: fc.nat(90).map((dayCount) => addDays(TODAY, -dayCount)),
    flag: fc.boolean(),
  });
  return fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
}

/** Commits each step, and returns the account's data before it, after it, and after its Undo. */
function runSequence(actions: Record<string, Action>, steps: (Step & { actionName: string })[]) {
  const account = createTestAccount({
    wallets: [
      buildTestWallet({ openingBalanceMinor: OPENING_MINOR }),
      buildTestWallet({ id: 'spare', currency: 'USD' }),
    ],
    rates: [buildTestRate({ price: String(EGP_PER_USD), date: '2026-01-01' })],
    entitlements: [TEST_PRO_ENTITLEMENT],
    installmentPlans: [buildTestInstallmentPlan({ principalMinor: 1_200_00, paymentCount: 2 })],
  });
  return steps.map((step, stepIndex) => {
    const now = TEST_NOW + stepIndex * MINUTE_MS;
    const previousData = account.getData();
    const changes = actions[step.actionName]!(previousData, { ...step, id: `record${stepIndex}`, now }) ?? [];
    account.commitChanges([...changes, ...planUndoChanges(previousData, changes)], now);
    const undoneData = account.getData();
    account.commitChanges(changes, now);
    return { previousData, undoneData, data: account.getData() };
  });
}

function convertToEgp(amountMinor: number, currency: string) {
  return currency === 'USD' ? amountMinor * EGP_PER_USD : amountMinor;
}

function sumDebits(transactions: Transaction[]) {
  return sumBy(transactions, ({ direction, amountMinor, currency }) =>
    convertToEgp(direction === 'debit' ? amountMinor : -amountMinor, currency),
  );
}

/** The definition of net worth, computed from the records alone with no schedule. */
function calculateExpectedTotal(data: AccountData) {
  const transactions = listTransactions(data);
  const sumLinkedDebits = (plan: { id: string }) => sumDebits(transactions.filter(({ link }) => link?.id === plan.id));

  function getUnpaidAmount(plan: InstallmentPlan) {
    const purchase = transactions.find(({ installmentPlanId }) => installmentPlanId === plan.id);
    if (plan.purchaseId !== undefined && !purchase) return 0;
    const principalMinor = purchase ? sumDebits([purchase]) : convertToEgp(plan.principalMinor, plan.currency);
    return Math.max(0, principalMinor + convertToEgp(plan.feeMinor, plan.currency) - sumLinkedDebits(plan));
  }

  const walletsMinor =
    OPENING_MINOR -
    sumDebits(
      transactions.filter(({ installmentPlanId, counterpartWalletId }) => !installmentPlanId && !counterpartWalletId),
    );
  return (
    walletsMinor +
    sumBy([...data.debts, ...data.circles], sumLinkedDebits) -
    sumBy(data.installmentPlans, getUnpaidAmount)
  );
}

const getTotal = (data: AccountData) => getNetWorth(data, TEST_NOW).totalMinor;

describe.each([
  ['installment', INSTALLMENT_ACTIONS],
  ['debt', DEBT_ACTIONS],
  ['goal', GOAL_ACTIONS],
  ['circle', CIRCLE_ACTIONS],
])('in any sequence of %s and transaction actions in two currencies', (_, planActions) => {
  const actions = { ...LEDGER_ACTIONS, ...planActions };

  test('net worth equals its definition after each action', () => {
    const property = fc.property(createSequenceArbitrary(actions), (steps) => {
      for (const { data } of runSequence(actions, steps)) expect(getTotal(data)).toBe(calculateExpectedTotal(data));
    });

    fc.assert(property, PARAMETERS);
  });

  test('Undo restores net worth after each action', () => {
    const property = fc.property(createSequenceArbitrary(actions), (steps) => {
      for (const { previousData, undoneData } of runSequence(actions, steps))
        expect(getTotal(undoneData)).toBe(getTotal(previousData));
    });

    fc.assert(property, PARAMETERS);
  });
});
