import { listUnpaidBills } from '../bills';
import { getInstant } from '../calendar';
import { planMergeOccurrences } from '../captures';
import { getWalletBalance } from '../ledger';
import { planUndoChanges, type MemoryAccount, type RecurringRule } from '../records';
import { planLinkPayment, planPayOccurrence } from '../schedule';
import {
  buildTestRule,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_NOW,
  TEST_TIME_ZONE,
  type TestRecords,
} from '../testing';
import { getWalletRestriction } from '../wallets';
import { MAX_POSTING_COUNT, planCatchUp } from './planPostings';
import {
  planLinkRuleOrigin,
  planSaveRule,
  planSetRuleStatus,
  planSetSkipped,
  planUnlinkPayment,
  toRuleInput,
} from './planRule';
import { proposeRule, type RuleInput } from './proposeRule';
import { getRuleOccurrence } from './ruleOccurrences';
import { getMonthlyRuleTotals } from './ruleSummary';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };
const SAVINGS_TRANSFER = { kind: 'transfer', counterpartWalletId: 'savings' } as const;

const getNoon = (date: string) => getInstant(date, '12:00', TEST_TIME_ZONE);
const getRule = (account: MemoryAccount) => account.getData().recurringRules[0]!;
const listTransactions = (account: MemoryAccount) => account.getData().transactions.flatMap(({ records }) => records);
const listDates = (account: MemoryAccount) =>
  listTransactions(account)
    .map(({ localDate }) => localDate)
    .reverse();

function createAccount(rule = buildTestRule(), records: TestRecords = {}) {
  return createTestAccount({
    wallets: [buildTestWallet(), buildTestWallet({ id: 'savings' })],
    recurringRules: [rule],
    ...records,
  });
}

function runCatchUp(account: MemoryAccount, date: string) {
  account.commitChanges(planCatchUp(account.getData(), getNoon(date)), getNoon(date));
}

function setStatus(account: MemoryAccount, status: RecurringRule['status'], now = TEST_NOW) {
  account.commitChanges(planSetRuleStatus(account.getData(), 'rent', status, now), now);
}

function skipFebruary(account: MemoryAccount) {
  const skip = { ruleId: 'rent', dueDate: '2027-02-01', isSkipped: true };
  account.commitChanges(planSetSkipped(account.getData(), skip, TEST_NOW), TEST_NOW);
}

function editRule(account: MemoryAccount, fields: Partial<RuleInput>, date = '2027-01-15') {
  const input = { ...toRuleInput(account.getData(), getRule(account), date), ...fields };
  account.commitChanges(planSaveRule(account.getData(), 'rent', input, getNoon(date)), getNoon(date));
}

function raiseRent(account: MemoryAccount, date?: string) {
  editRule(account, { template: buildTestRule({}, { amountMinor: 500_000 }).template }, date);
}

describe('posting', () => {
  test('posts a due occurrence with a derived id and the minimum updatedAt', () => {
    const account = createAccount();

    runCatchUp(account, '2027-02-01');

    expect(listTransactions(account)).toMatchObject([
      { id: 'rent_2027-02-01', updatedAt: 0, amountMinor: 450_000, source: 'recurring' },
    ]);
  });

  test('waits for midnight in the time zone of the ledger', () => {
    const data = createAccount().getData();

    expect(planCatchUp(data, Date.parse('2027-01-31T21:59:59Z'))).toEqual([]);
    expect(planCatchUp(data, Date.parse('2027-01-31T22:00:00Z'))).not.toEqual([]);
  });

  test('a second run changes nothing', () => {
    const account = createAccount();
    runCatchUp(account, '2027-02-01');

    expect(planCatchUp(account.getData(), getNoon('2027-02-01'))).toEqual([]);
  });

  test('posts a backlog on its own dates', () => {
    const account = createAccount(buildTestRule({ startDate: '2027-01-31' }));

    runCatchUp(account, '2027-04-10');

    expect(listDates(account)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  test('continues a backlog above MAX_POSTING_COUNT in the next run', () => {
    const account = createAccount(buildTestRule({ startDate: '2022-01-07', frequency: 'weekly' }));
    runCatchUp(account, '2027-01-15');
    expect(listDates(account)).toHaveLength(MAX_POSTING_COUNT);

    runCatchUp(account, '2027-01-15');

    expect(listDates(account)).toHaveLength(263);
  });

  test.each([
    ['an edit', { amountMinor: 1 }],
    ['a deletion', { deleted: true }],
  ])('keeps %s of the transaction when an older nextDate returns', (_, fields) => {
    const account = createAccount();
    runCatchUp(account, '2027-02-01');
    account.commitChanges(
      [
        { collection: 'transactions', record: { ...listTransactions(account)[0]!, ...fields } },
        { collection: 'recurringRules', record: buildTestRule() },
      ],
      getNoon('2027-02-02'),
    );

    expect(planCatchUp(account.getData(), getNoon('2027-02-02'))).toMatchObject([{ collection: 'recurringRules' }]);
  });

  test('a rule that is due on the day its wallet was opened changes the balance', () => {
    const wallet = buildTestWallet({ openingBalanceAt: TEST_NOW - 1 });
    const account = createAccount(buildTestRule({ startDate: '2027-01-15', editedAt: TEST_NOW }), {
      wallets: [wallet],
    });

    runCatchUp(account, '2027-01-15');

    expect(getWalletBalance(account.getData(), wallet)).toBe(-450_000);
  });

  test('a transfer rule moves money between its wallets', () => {
    const account = createAccount(buildTestRule({}, SAVINGS_TRANSFER));

    runCatchUp(account, '2027-02-01');

    const data = account.getData();
    expect(data.wallets.map((wallet) => getWalletBalance(data, wallet))).toEqual([-450_000, 450_000]);
  });

  test('a member of a shared ledger posts nothing', () => {
    const data = createAccount().getData();

    expect(planCatchUp({ ...data, ledger: { ...data.ledger, ownerId: 'other' } }, getNoon('2027-02-01'))).toEqual([]);
  });
});

describe('changes to a rule', () => {
  test('a skip affects one date', () => {
    const account = createAccount();
    skipFebruary(account);

    runCatchUp(account, '2027-03-01');

    expect(listDates(account)).toEqual(['2027-03-01']);
  });

  test('resuming posts nothing for the paused time', () => {
    const account = createAccount();
    setStatus(account, 'paused');
    runCatchUp(account, '2027-04-10');
    setStatus(account, 'active', getNoon('2027-04-10'));

    runCatchUp(account, '2027-05-01');

    expect(listDates(account)).toEqual(['2027-05-01']);
  });

  test('an edit leaves earlier transactions unchanged', () => {
    const account = createAccount();
    runCatchUp(account, '2027-02-01');
    raiseRent(account, '2027-02-01');

    runCatchUp(account, '2027-03-01');

    expect(listTransactions(account).map(({ amountMinor }) => amountMinor)).toEqual([500_000, 450_000]);
  });

  test.each([
    ['a pause', (account: MemoryAccount) => setStatus(account, 'paused'), []],
    ['a removal', (account: MemoryAccount) => setStatus(account, 'removed'), []],
    ['a skip', skipFebruary, []],
    ['a new amount', raiseRent, [{ amountMinor: 500_000 }]],
    [
      'a new date',
      (account: MemoryAccount) => editRule(account, { nextDate: '2027-02-03' }),
      [{ localDate: '2027-02-03' }],
    ],
  ])('%s made offline applies to what the server posted meanwhile', (_, changeRule, expectedTransactions) => {
    const account = createAccount();
    const [serverPosting] = planCatchUp(account.getData(), getNoon('2027-02-01'));
    changeRule(account);
    account.commitChanges([serverPosting!], getNoon('2027-02-05'));

    runCatchUp(account, '2027-02-05');

    expect(listTransactions(account)).toMatchObject(expectedTransactions);
    expect(planCatchUp(account.getData(), getNoon('2027-02-05'))).toEqual([]);
  });

  test('a rule blocks the deletion of its counterpart wallet', () => {
    expect(getWalletRestriction(createAccount(buildTestRule({}, SAVINGS_TRANSFER)).getData(), 'savings')).toBe(
      'referenced',
    );
  });
});

describe('settling by hand', () => {
  const entry = buildTestTransaction({ id: 'entry', localDate: '2027-01-30', amountMinor: 455_000 });
  const getOccurrence = (account: MemoryAccount) =>
    getRuleOccurrence(account.getData(), getRule(account), '2027-02-01');

  function createLinkedAccount(linkDate: string) {
    const account = createAccount(buildTestRule(), { transactions: [entry] });
    runCatchUp(account, linkDate);
    account.commitChanges(planLinkPayment(account.getData(), getOccurrence(account), 'entry'), getNoon(linkDate));
    runCatchUp(account, '2027-02-02');
    return account;
  }

  test.each(['2027-01-30', '2027-02-02'])('an entry that is linked on %s is the only transaction', (linkDate) => {
    expect(listTransactions(createLinkedAccount(linkDate))).toMatchObject([{ id: 'entry', categoryId: 'housing' }]);
  });

  test.each(['2027-01-30', '2027-02-02'])(
    'unlinking an entry that was linked on %s posts the occurrence',
    (linkDate) => {
      const account = createLinkedAccount(linkDate);

      account.commitChanges(planUnlinkPayment(account.getData(), 'entry'), getNoon('2027-02-03'));

      expect(listTransactions(account).map(({ id }) => id)).toEqual(['rent_2027-02-01', 'entry']);
    },
  );

  test('an occurrence that is paid early is not posted again', () => {
    const account = createAccount();
    account.commitChanges(planPayOccurrence(account.getData(), getOccurrence(account), TEST_NOW), TEST_NOW);

    runCatchUp(account, '2027-02-02');

    expect(listDates(account)).toEqual(['2027-01-15']);
  });

  test('deleting an early payment reopens the occurrence', () => {
    const account = createAccount();
    const changes = planPayOccurrence(account.getData(), getOccurrence(account), TEST_NOW);
    account.commitChanges([...changes, ...planUndoChanges(account.getData(), changes)], TEST_NOW);

    runCatchUp(account, '2027-02-02');

    expect(listDates(account)).toEqual(['2027-02-01']);
  });

  test('an early payment made offline replaces what the server posted', () => {
    const account = createAccount();
    const serverChanges = planCatchUp(account.getData(), getNoon('2027-02-01'));
    account.commitChanges(
      [...planPayOccurrence(account.getData(), getOccurrence(account), TEST_NOW), ...serverChanges],
      TEST_NOW,
    );

    account.commitChanges(planMergeOccurrences(account.getData(), getNoon('2027-02-02')), getNoon('2027-02-02'));

    expect(listDates(account)).toEqual(['2027-01-15']);
  });

  test('unlinking the origin of a rule posts nothing', () => {
    const account = createAccount(buildTestRule(), { transactions: [entry] });
    account.commitChanges(planLinkRuleOrigin(account.getData(), 'rent', 'entry'), TEST_NOW);

    expect(planUnlinkPayment(account.getData(), 'entry')).toHaveLength(1);
  });
});

describe('bills', () => {
  test('an unposted expense is a bill', () => {
    expect(listUnpaidBills(createAccount().getData(), FEBRUARY)).toMatchObject([
      { sourceId: 'rent', dueDate: '2027-02-01', ledgerMinor: 450_000 },
    ]);
  });

  test('a posted expense is no bill', () => {
    const account = createAccount();
    runCatchUp(account, '2027-02-01');

    expect(listUnpaidBills(account.getData(), FEBRUARY)).toEqual([]);
  });

  test.each([
    ['income', buildTestRule({}, { kind: 'income' })],
    ['an own transfer', buildTestRule({}, SAVINGS_TRANSFER)],
    ['a paused rule', buildTestRule({ status: 'paused' })],
    ['a skipped date', buildTestRule({ skippedDates: ['2027-02-01'] })],
  ])('%s is no bill', (_, rule) => {
    expect(listUnpaidBills(createAccount(rule).getData(), FEBRUARY)).toEqual([]);
  });

  test('fortnightly pay counts 26 times a year', () => {
    const rule = buildTestRule({ frequency: 'weekly', interval: 2 }, { kind: 'income', amountMinor: 120_000 });

    expect(getMonthlyRuleTotals(createAccount(rule).getData(), '2027-01-15').incomeMinor).toBe(260_000);
  });
});

test('a rule from an old transaction starts after today on the same day of the month', () => {
  expect(proposeRule(buildTestTransaction({ localDate: '2026-10-31' }), '2027-01-31')).toMatchObject({
    nextDate: '2027-02-28',
    anchorDay: 31,
  });
});
