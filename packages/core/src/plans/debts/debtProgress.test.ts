import type { Transaction } from '@safi/core/records';
import {
  buildTestData,
  buildTestDebt,
  buildTestPlanEntry,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_NOW,
} from '@safi/core/testing';
import { getDebtTotals } from '@safi/core/wallets';

import { planLinkTransaction } from '../movements/planLinks';
import { listDebtProgress } from './debtProgress';
import { planWriteOffDebt, suggestDebtWalletId } from './planDebts';

const TODAY = '2027-01-15';
const LINK = { kind: 'debt', id: 'debt' } as const;

function createLoanAccount(repayment: Partial<Transaction>) {
  return createTestAccount({
    debts: [buildTestDebt()],
    transactions: [
      buildTestTransaction({ amountMinor: 2_000_00, link: LINK }),
      buildTestTransaction({ direction: 'credit', link: LINK, ...repayment }),
    ],
  });
}

test.each([
  [800_00, { status: 'open', direction: 'owedToMe', remainingMinor: 1_200_00, ratio: 0.4 }],
  [2_000_00, { status: 'settled', remainingMinor: 0 }],
  [2_100_00, { status: 'overpaid', direction: 'iOwe', remainingMinor: 100_00 }],
])('a repayment of %d gives %j', (amountMinor, expected) => {
  expect(listDebtProgress(createLoanAccount({ amountMinor }).getData(), TODAY)).toMatchObject([expected]);
});

test('deleting the repayment reopens the debt', () => {
  const data = createLoanAccount({ amountMinor: 2_000_00, deleted: true }).getData();

  expect(listDebtProgress(data, TODAY)).toMatchObject([{ status: 'open', remainingMinor: 2_000_00 }]);
});

test('two phones that write off the same balance settle it once', () => {
  const account = createLoanAccount({ amountMinor: 800_00 });
  const data = account.getData();

  account.commitChanges(planWriteOffDebt(data, data.debts[0]!, TEST_NOW), TEST_NOW);
  account.commitChanges(planWriteOffDebt(data, data.debts[0]!, TEST_NOW + 1), TEST_NOW + 1);

  expect(listDebtProgress(account.getData(), TODAY)).toMatchObject([{ status: 'settled' }]);
});

describe('after a write-off', () => {
  const loan = buildTestTransaction({ amountMinor: 2_000_00, link: LINK });

  function createWrittenOffAccount(transaction = loan) {
    const account = createTestAccount({ debts: [buildTestDebt()], transactions: [transaction] });
    const data = account.getData();
    account.commitChanges(planWriteOffDebt(data, data.debts[0]!, TEST_NOW), TEST_NOW);
    return account;
  }

  test.each([
    [{ deleted: true }, { status: 'settled' }],
    [{ amountMinor: 500_00 }, { status: 'settled', repaidMinor: 500_00 }],
    [{ amountMinor: 2_300_00 }, { status: 'open', remainingMinor: 300_00 }],
  ])('changing the loan with %j gives %j', (fields, expected) => {
    const account = createWrittenOffAccount();

    account.commitChanges([{ collection: 'transactions', record: { ...loan, ...fields } }], TEST_NOW);

    expect(listDebtProgress(account.getData(), TODAY)).toMatchObject([expected]);
  });

  test('a loan that is dated ahead of the clock is settled', () => {
    const account = createWrittenOffAccount({ ...loan, occurredAt: TEST_NOW + 1 });

    expect(listDebtProgress(account.getData(), TODAY)).toMatchObject([{ status: 'settled' }]);
  });
});

test.each([
  ['a typed', {}, 'bank'],
  ['a captured', { captureId: 'capture' }, undefined],
])('after %s loan with %j, the suggested wallet is %s', (_, fields, expected) => {
  const data = buildTestData({
    wallets: [buildTestWallet()],
    debts: [buildTestDebt()],
    transactions: [buildTestTransaction({ link: LINK, ...fields })],
  });

  expect(suggestDebtWalletId(data, data.debts[0]!)).toBe(expected);
});

test('the totals report a missing rate and leave its debt out', () => {
  const data = buildTestData({
    debts: [buildTestDebt({ currency: 'USD' })],
    planEntries: [buildTestPlanEntry({ planId: 'debt', amountMinor: 100_00 })],
  });

  expect(getDebtTotals(data, TODAY)).toEqual({
    owedToMe: 0,
    iOwe: 0,
    missingRates: [{ asset: 'USD', currency: 'EGP' }],
  });
});

test('refuses a transfer between own wallets as a loan', () => {
  const data = buildTestData({ transactions: [buildTestTransaction({ id: 'own', counterpartWalletId: 'cash' })] });

  expect(() => planLinkTransaction(data, 'own', LINK)).toThrow(RangeError);
});
