import { planOnboarding, PRIOR_SPENDING_ID, type TypedStart } from '@safi/core/account';
import { MINUTE_MS } from '@safi/core/calendar';
import {
  buildAlertContext,
  getQuotaUsage,
  listPastCaptures,
  listWaitingCaptures,
  planIngestAlerts,
  splitPastedText,
  type Alert,
} from '@safi/core/capture';
import { createMemoryAccount, getPayPeriod, getWalletBalance, type MemoryAccount } from '@safi/core/ledger';
import { runTaskSync } from '@safi/core/primitives';
import { findInPartitions } from '@safi/core/records';
import { buildTestAlert, buildTestWallet, TEST_NOW, TEST_TIME_ZONE, TEST_USER_ID } from '@safi/core/testing';

import { buildBankHistory, HISTORY_CREDIT_LIMIT_MINOR } from '~/dev/fixtures/bankHistory';
import { resolveChoices } from './defaultChoices';
import { listSetupSteps } from './listSetupSteps';
import { proposeSetup } from './proposeSetup';
import type { AccountChoice } from './setup';
import { summarizeSetup } from './summarizeSetup';

const { alerts: ALERTS, balances: BALANCES } = buildBankHistory(TEST_NOW, 130);
const BANK_ALERTS = ALERTS.filter(({ sender }) => sender !== 'SmileDental');

function createNewAccount(typedStart?: TypedStart) {
  const account = createMemoryAccount(TEST_USER_ID);
  const profile = { userId: TEST_USER_ID, email: '', displayName: 'Mona', language: 'en', country: 'EG' } as const;
  const newAccount = { ...profile, currency: 'EGP', timeZone: TEST_TIME_ZONE, monthStartDay: 1 };
  account.commitChanges(planOnboarding(newAccount, typedStart, TEST_NOW), TEST_NOW);
  return account;
}

function proposeFrom(account: MemoryAccount, alerts: Alert[]) {
  const data = account.getData();
  return runTaskSync(
    proposeSetup(data, { captures: listPastCaptures(alerts, buildAlertContext(data, undefined)) }, TEST_NOW),
  );
}

/** `cardChoice` edits the line of the credit card. */
function setUpAccount({
  account = createNewAccount(),
  alerts = ALERTS,
  cardChoice = {} as Partial<AccountChoice>,
} = {}) {
  const proposal = proposeFrom(account, alerts);
  const choices = resolveChoices(proposal);
  Object.assign(
    Object.values(choices.accounts).find(({ type }) => type === 'card')!,
    cardChoice,
  );
  for (const planStep of listSetupSteps(proposal, choices))
    account.commitChanges(planStep(account.getData(), TEST_NOW), TEST_NOW);
  return account;
}

function listBalances(account: MemoryAccount) {
  const data = account.getData();
  return data.wallets.map((wallet) => getWalletBalance(data, wallet)).sort();
}

describe('with the defaults and a credit limit', () => {
  const account = setUpAccount({ cardChoice: { creditLimitMinor: HISTORY_CREDIT_LIMIT_MINOR } });
  const data = account.getData();

  test("every wallet ends at its bank's figure", () => {
    expect(listBalances(account)).toEqual(Object.values(BALANCES).sort());
  });

  test('each repeating payment gets a rule, and the card repayment none', () => {
    expect(data.recurringRules.map(({ name }) => name)).toEqual([
      'Salary',
      'Rent',
      'Office Gameya',
      'Iron Gym',
      'Home Internet',
      'Shahid',
    ]);
  });

  test('every rule waits for the bank', () => {
    expect(data.recurringRules.filter(({ waitsForBank }) => !waitsForBank)).toEqual([]);
  });

  test('past rents get the category of their rule', () => {
    const rents = data.transactions
      .flatMap(({ records }) => records)
      .filter(({ amountMinor }) => amountMinor === 5_000_00);

    expect(new Set(rents.map(({ categoryId }) => categoryId))).toEqual(new Set(['housing']));
  });

  test('the month starts on payday', () => {
    expect(data.ledger.monthStartDay).toBe(25);
  });

  test('the target is the usual spending, rounded up', () => {
    expect(data.budgets).toMatchObject([{ monthlyLimitMinor: 21_000_00 }]);
  });

  test('nothing waits for review', () => {
    expect(listWaitingCaptures(data)).toEqual([]);
  });

  test('past texts use no quota', () => {
    expect(getQuotaUsage(data, TEST_NOW).usedCount).toBe(0);
  });

  test("only the banks' texts are stored", () => {
    const senders = data.captures.flatMap(({ records }) => records.map(({ sender }) => sender));

    expect(new Set(senders)).toEqual(new Set(['CIB', 'VF-Cash']));
  });

  test('a second reading finds no new text and no new payment', () => {
    const proposal = proposeFrom(account, ALERTS);

    expect(summarizeSetup(proposal, resolveChoices(proposal))).toMatchObject({ newTextCount: 0, payments: [] });
  });
});

test('available credit is no balance without a limit', () => {
  expect(listBalances(setUpAccount())).toEqual([BALANCES.account, BALANCES.mobile, undefined].sort());
});

test('texts with no sender give the same balances', () => {
  const alerts = BANK_ALERTS.map((alert) => ({ ...alert, sender: '' }));

  const account = setUpAccount({ alerts, cardChoice: { creditLimitMinor: HISTORY_CREDIT_LIMIT_MINOR } });

  expect(listBalances(account)).toEqual(Object.values(BALANCES).sort());
});

describe('a card that is left out', () => {
  const data = setUpAccount({ cardChoice: { isIncluded: false } }).getData();

  test('has no stored text', () => {
    expect(data.captures.flatMap(({ records }) => records).filter(({ parsed }) => parsed?.last4 === '9032')).toEqual(
      [],
    );
  });

  test('has no rule', () => {
    expect(data.recurringRules.map(({ name }) => name)).not.toContain('Shahid');
  });
});

test('texts that wait in Review lead to the same wallets', () => {
  const account = createNewAccount();
  account.commitChanges(planIngestAlerts(account.getData(), BANK_ALERTS, TEST_NOW).changes, TEST_NOW);

  setUpAccount({ account, alerts: [], cardChoice: { creditLimitMinor: HISTORY_CREDIT_LIMIT_MINOR } });

  expect(listBalances(account)).toEqual(Object.values(BALANCES).sort());
});

test('a text that already arrived by another route is not new', () => {
  const account = setUpAccount();
  const copies = ALERTS.slice(-5).map((alert) => ({ ...alert, receivedAt: alert.receivedAt + MINUTE_MS }));

  const proposal = proposeFrom(account, copies);

  expect(summarizeSetup(proposal, resolveChoices(proposal)).newTextCount).toBe(0);
});

describe('the total typed for "Spent so far this month?"', () => {
  const typedStart = {
    wallet: buildTestWallet({ name: 'Main', openingBalanceMinor: 7_000_00, openingBalanceAt: TEST_NOW }),
    priorSpendingMinor: 3_200_00,
  };

  test('leaves the typed balance alone', () => {
    expect(listBalances(createNewAccount(typedStart))).toEqual([7_000_00]);
  });

  test('is removed when past texts cover that month', () => {
    const { transactions } = setUpAccount({ account: createNewAccount(typedStart) }).getData();

    expect(findInPartitions(transactions, PRIOR_SPENDING_ID)).toBeUndefined();
  });
});

test('a salary every second Friday sets two-week periods', () => {
  const alerts = [1, 3, 5, 7, 9].map((weekCount) =>
    buildTestAlert('Your salary of EGP 9,000.00 was credited to your account 2046', -weekCount * 7 * 24 * 60),
  );
  const account = createNewAccount();
  const proposal = proposeFrom(account, alerts);

  for (const step of listSetupSteps(proposal, resolveChoices(proposal)))
    account.commitChanges(step(account.getData(), TEST_NOW), TEST_NOW);

  expect(getPayPeriod(account.getData(), '2027-01-15')).toEqual({ startDate: '2027-01-08', endDate: '2027-01-21' });
});

test.each([1, 2])('a set-up that stopped after %d commits ends with the same records when run again', (commitCount) => {
  const { alerts } = buildBankHistory(TEST_NOW, 240);
  const account = createNewAccount();
  const proposal = proposeFrom(account, alerts);
  for (const planStep of listSetupSteps(proposal, resolveChoices(proposal)).slice(0, commitCount))
    account.commitChanges(planStep(account.getData(), TEST_NOW), TEST_NOW);
  const summarizeAccount = (result: MemoryAccount) => ({
    balances: listBalances(result),
    ruleNames: result
      .getData()
      .recurringRules.map(({ name }) => name)
      .sort(),
    transactionCount: result.getData().transactions.flatMap(({ records }) => records).length,
  });

  expect(summarizeAccount(setUpAccount({ account, alerts }))).toEqual(summarizeAccount(setUpAccount({ alerts })));
});

describe('a paste', () => {
  const text = ['11/25/2026', '11/12/2026']
    .map((date) => `Your debit card 4417 was charged EGP 140.00 at UBER on ${date}`)
    .join('\n\n');

  function setUpFromPaste(account: MemoryAccount, pastedAt: number) {
    const proposal = proposeFrom(account, splitPastedText(text, pastedAt, { country: 'EG' }));
    for (const planStep of listSetupSteps(proposal, resolveChoices(proposal)))
      account.commitChanges(planStep(account.getData(), TEST_NOW), TEST_NOW);
    return account.getData().transactions.flatMap(({ records }) => records.map(({ localDate }) => localDate));
  }

  test('keeps the date order that its texts show', () => {
    expect(setUpFromPaste(createNewAccount(), TEST_NOW)).toEqual(['2026-11-25', '2026-11-12']);
  });

  test('posts nothing twice when it is read again later', () => {
    const account = createNewAccount();
    setUpFromPaste(account, TEST_NOW - 90 * MINUTE_MS);

    expect(setUpFromPaste(account, TEST_NOW)).toHaveLength(2);
  });
});
