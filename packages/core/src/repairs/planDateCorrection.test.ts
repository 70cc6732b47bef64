import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { getWalletBalance, planObservation, type MemoryAccount } from '@safi/core/ledger';
import type { Transaction } from '@safi/core/records';
import {
  buildTestTransaction,
  buildTestWallet,
  createRuleAccount,
  createTestAccount,
  getNoon,
  listDates,
  listTransactions,
  runCatchUp,
  TEST_NOW,
} from '@safi/core/testing';

import { needsDateCorrection, planDateCorrection } from './planDateCorrection';

const NOW = getNoon('2027-02-10');

function correctDates(account: MemoryAccount, now = NOW) {
  account.commitChanges(planDateCorrection(account.getData(), now), now);
}

describe('rent that a clock posted a year ahead', () => {
  function createAccount() {
    const account = createRuleAccount();
    runCatchUp(account, '2028-02-10');
    return account;
  }

  function editMarchPosting(account: MemoryAccount, fields: Partial<Transaction>) {
    const posting = listTransactions(account).find(({ localDate }) => localDate === '2027-03-01')!;
    account.commitChanges([{ collection: 'transactions', record: { ...posting, ...fields } }], NOW);
  }

  test('needs a correction until one is committed', () => {
    const account = createAccount();
    expect(needsDateCorrection(account.getData(), NOW)).toBe(true);

    correctDates(account);

    expect(needsDateCorrection(account.getData(), NOW)).toBe(false);
  });

  test('is kept only for the dates that have passed', () => {
    const account = createAccount();

    correctDates(account);

    expect(listDates(account)).toEqual(['2027-02-01']);
  });

  test('posts again on its due date', () => {
    const account = createAccount();
    correctDates(account);

    runCatchUp(account, '2027-03-01');

    expect(listDates(account)).toEqual(['2027-02-01', '2027-03-01']);
  });

  test('posts again after a second correction', () => {
    const account = createAccount();
    correctDates(account);
    runCatchUp(account, '2028-02-10');
    correctDates(account);

    runCatchUp(account, '2027-03-01');

    expect(listDates(account)).toEqual(['2027-02-01', '2027-03-01']);
  });

  test('posts again when the user deleted it before the correction', () => {
    const account = createAccount();
    editMarchPosting(account, { deleted: true });
    correctDates(account);

    runCatchUp(account, '2027-03-01');

    expect(listDates(account)).toEqual(['2027-02-01', '2027-03-01']);
  });

  test('is neither retracted nor posted twice when a bank text confirmed it', () => {
    const account = createAccount();
    editMarchPosting(account, { matchedCaptureIds: ['text'] });
    correctDates(account);

    runCatchUp(account, '2027-03-01');

    expect(listTransactions(account)).toMatchObject([{ matchedCaptureIds: ['text'] }, { localDate: '2027-02-01' }]);
  });
});

test('a posting from a device that is an hour ahead at midnight needs no correction', () => {
  const account = createRuleAccount();
  runCatchUp(account, '2027-02-01');

  expect(needsDateCorrection(account.getData(), getNoon('2027-01-31') + 11 * HOUR_MS)).toBe(false);
});

test.each([
  ['manual', 900_00],
  ['import', 1_000_00],
] as const)('a corrected wallet of 1,000 with an earlier %s expense of 100 holds %i', (source, expectedMinor) => {
  const account = createTestAccount({
    wallets: [buildTestWallet({ openingBalanceMinor: 1_000_00, openingBalanceAt: TEST_NOW + 365 * DAY_MS })],
    transactions: [buildTestTransaction({ amountMinor: 100_00, source })],
  });

  correctDates(account);

  const data = account.getData();
  expect(getWalletBalance(data, data.wallets[0]!)).toBe(expectedMinor);
});

test('a balance typed under a clock that ran ahead moves back to now', () => {
  const account = createTestAccount({ wallets: [buildTestWallet()] });
  const observation = { walletId: 'bank', kind: 'user', amountMinor: 500_00, observedAt: NOW + 365 * DAY_MS } as const;
  account.commitChanges([planObservation(account.getData(), observation)], NOW);

  correctDates(account);

  expect(account.getData().observations).toMatchObject([{ observedAt: NOW }]);
});
