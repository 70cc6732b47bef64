import { planAnswerOccurrence, planMergeOccurrences } from '@safi/core/capture';
import type { MemoryAccount } from '@safi/core/ledger';
import { planUndoChanges, type RecurringRule } from '@safi/core/records';
import {
  buildTestRule,
  buildTestTransaction,
  createRuleAccount,
  getNoon,
  getRule,
  listDates,
  listTransactions,
  runCatchUp,
  SAVINGS_TRANSFER,
  TEST_NOW,
} from '@safi/core/testing';
import { getWalletRestriction } from '@safi/core/wallets';

import { planPayOccurrence } from '../schedule/planPayments';
import { planCatchUp } from './planPostings';
import {
  planLinkRuleOrigin,
  planSaveRule,
  planSetRuleStatus,
  planSetSkipped,
  planUnlinkPayment,
  toRuleInput,
} from './planRule';
import type { RuleInput } from './proposeRule';
import { getRuleOccurrence } from './ruleOccurrences';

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

describe('changes to a rule', () => {
  test('a skip affects one date', () => {
    const account = createRuleAccount();
    skipFebruary(account);

    runCatchUp(account, '2027-03-01');

    expect(listDates(account)).toEqual(['2027-03-01']);
  });

  test('resuming posts nothing for the paused time', () => {
    const account = createRuleAccount();
    setStatus(account, 'paused');
    runCatchUp(account, '2027-04-10');
    setStatus(account, 'active', getNoon('2027-04-10'));

    runCatchUp(account, '2027-05-01');

    expect(listDates(account)).toEqual(['2027-05-01']);
  });

  test('an edit leaves earlier transactions unchanged', () => {
    const account = createRuleAccount();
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
    const account = createRuleAccount();
    const [serverPosting] = planCatchUp(account.getData(), getNoon('2027-02-01'));
    changeRule(account);
    account.commitChanges([serverPosting!], getNoon('2027-02-05'));

    runCatchUp(account, '2027-02-05');

    expect(listTransactions(account)).toMatchObject(expectedTransactions);
    expect(planCatchUp(account.getData(), getNoon('2027-02-05'))).toEqual([]);
  });

  test('a rule blocks the deletion of its counterpart wallet', () => {
    expect(getWalletRestriction(createRuleAccount(buildTestRule({}, SAVINGS_TRANSFER)).getData(), 'savings')).toBe(
      'referenced',
    );
  });
});

describe('settling by hand', () => {
  const entry = buildTestTransaction({ id: 'entry', localDate: '2027-01-30', amountMinor: 455_000 });
  const getOccurrence = (account: MemoryAccount) =>
    getRuleOccurrence(account.getData(), getRule(account), '2027-02-01');

  function createLinkedAccount(linkDate: string) {
    const account = createRuleAccount(buildTestRule(), { transactions: [entry] });
    runCatchUp(account, linkDate);
    account.commitChanges(
      planAnswerOccurrence(
        account.getData(),
        { transactionId: 'entry', occurrence: getOccurrence(account), verdict: 'same' },
        TEST_NOW,
      ),
      getNoon(linkDate),
    );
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
    const account = createRuleAccount();
    account.commitChanges(planPayOccurrence(account.getData(), getOccurrence(account), TEST_NOW), TEST_NOW);

    runCatchUp(account, '2027-02-02');

    expect(listDates(account)).toEqual(['2027-01-15']);
  });

  test('deleting an early payment reopens the occurrence', () => {
    const account = createRuleAccount();
    const changes = planPayOccurrence(account.getData(), getOccurrence(account), TEST_NOW);
    account.commitChanges([...changes, ...planUndoChanges(account.getData(), changes)], TEST_NOW);

    runCatchUp(account, '2027-02-02');

    expect(listDates(account)).toEqual(['2027-02-01']);
  });

  test('an early payment made offline replaces what the server posted', () => {
    const account = createRuleAccount();
    const serverChanges = planCatchUp(account.getData(), getNoon('2027-02-01'));
    account.commitChanges(
      [...planPayOccurrence(account.getData(), getOccurrence(account), TEST_NOW), ...serverChanges],
      TEST_NOW,
    );

    account.commitChanges(planMergeOccurrences(account.getData(), getNoon('2027-02-02')), getNoon('2027-02-02'));

    expect(listDates(account)).toEqual(['2027-01-15']);
  });

  test('unlinking the origin of a rule posts nothing', () => {
    const account = createRuleAccount(buildTestRule(), { transactions: [entry] });
    account.commitChanges(planLinkRuleOrigin(account.getData(), 'rent', 'entry'), TEST_NOW);

    expect(planUnlinkPayment(account.getData(), 'entry')).toHaveLength(1);
  });
});
