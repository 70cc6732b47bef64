import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { calculateTotals, getWalletBalance, listGaps, type MemoryAccount } from '@safi/core/ledger';
import type { RecordChange, Wallet } from '@safi/core/records';
import {
  buildTestTexts,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_NOW,
  type TestText,
} from '@safi/core/testing';

import { getBalanceStatus } from './balanceStatus';
import { planCreditLimit } from './planCorrectBalance';
import { planPostGap, planReplacePostedGaps } from './planPostGap';

const NOW = TEST_NOW + 20 * DAY_MS;
const first: TestText = { hour: 0, balance: 1_000, capture: { id: 'first' } };
const last: TestText = { hour: 72, balance: 955, capture: { id: 'last' } };

function addTexts(account: MemoryAccount, texts: TestText[]) {
  const changes = Object.entries(buildTestTexts(texts)).flatMap(([collection, records]) =>
    records.map((record) => ({ collection, record }) as RecordChange),
  );
  account.commitChanges(changes, NOW);
}

function createAccount(texts: TestText[], fields: Partial<Wallet> = {}) {
  const account = createTestAccount({ wallets: [buildTestWallet(fields)] });
  addTexts(account, texts);
  return account;
}

const getStatus = ({ getData }: MemoryAccount) => getBalanceStatus(getData(), getData().wallets[0]!, NOW);
const listGapAmounts = (account: MemoryAccount) => getStatus(account).gaps.map(({ amountMinor }) => amountMinor / 100);
const getTotals = ({ getData }: MemoryAccount) =>
  calculateTotals(
    getData().transactions.flatMap(({ records }) => records),
    'EGP',
  );
const planGapPosting = (account: MemoryAccount, kind: 'entry' | 'adjustment' = 'entry') =>
  planPostGap(account.getData(), { walletId: 'bank', gapId: 'gap_last', kind }, NOW);

describe('between balances of 1,000 and 955', () => {
  test('45 is a gap', () => {
    expect(listGapAmounts(createAccount([first, last]))).toEqual([-45]);
  });

  test.each<[string, Partial<TestText>]>([
    ['a posted text', {}],
    ['a waiting text', { capture: { state: 'pending' } }],
    ['a waiting text that was read backwards', { change: 45, capture: { state: 'pending' } }],
    ['a text whose amount was edited', { transaction: { amountMinor: 10_00 } }],
    ['a text whose transaction was deleted', { transaction: false }],
    ['a text that was converted to installments', { transaction: { installmentPlanId: 'plan' } }],
    [
      'a foreign text with no rate',
      { change: -1, parsed: { currency: 'USD' }, transaction: { billedCurrency: 'EGP' } },
    ],
  ])('%s explains the change', (_description, fields) => {
    expect(listGapAmounts(createAccount([first, { hour: 30, change: -45, ...fields }, last]))).toEqual([]);
  });

  test.each<[string, number, TestText['capture']]>([
    ['its statement row', -45, { channel: 'import' }],
    ['its hold', -60, {}],
  ])('a text and %s count once', (_description, change, capture) => {
    const earlier: TestText = {
      hour: 30,
      change,
      transaction: false,
      capture: { ...capture, transactionId: 'capture_text2' },
    };

    expect(listGapAmounts(createAccount([first, earlier, { hour: 31, change: -45 }, last]))).toEqual([]);
  });

  test('a scheduled payment that the bank has not made yet is no gap', () => {
    const account = createAccount([first, { hour: 30, change: -45 }, last]);
    const link = { kind: 'rule', id: 'rent', dueDate: '2027-01-15' } as const;
    const record = buildTestTransaction({ link, source: 'recurring', occurredAt: TEST_NOW + HOUR_MS });

    account.commitChanges([{ collection: 'transactions', record }], NOW);

    expect(listGapAmounts(account)).toEqual([]);
  });

  test.each([
    [5, []],
    [9, [45, -45]],
  ])('a return to 1,000 after %i days leaves the gaps %j', (dayCount, expected) => {
    expect(listGapAmounts(createAccount([first, last, { hour: 72 + dayCount * 24, balance: 1_000 }]))).toEqual(
      expected,
    );
  });

  test('the gap is no longer offered after 60 days', () => {
    const data = createAccount([first, last]).getData();

    expect(listGaps(data, data.wallets[0]!, TEST_NOW + 64 * DAY_MS)).toEqual([]);
  });
});

describe.each([
  ['entry', 45_00],
  ['adjustment', 0],
] as const)('a gap posted as an %s', (kind, spentMinor) => {
  const account = createAccount([first, last]);
  account.commitChanges(planGapPosting(account, kind), NOW);

  test(`leaves ${spentMinor} spent`, () => {
    expect(getTotals(account).spentMinor).toBe(spentMinor);
  });

  test("matches the bank at the bank's balance", () => {
    expect(getStatus(account)).toMatchObject({ matchesBank: true, balanceMinor: 955_00 });
  });
});

test('a gap that two phones post counts once', () => {
  const account = createAccount([first, last]);
  const otherPhoneChanges = planGapPosting(createAccount([first, last]));

  account.commitChanges(planGapPosting(account), NOW);
  account.commitChanges(otherPhoneChanges, NOW + 1);

  expect(getTotals(account).spentMinor).toBe(45_00);
});

test.each<[string, TestText]>([
  ['a late text', { hour: 30, change: -45 }],
  ['a late text for a part of it', { hour: 30, change: -20 }],
  ['a late text with a balance', { hour: 30, change: -45, balance: 955 }],
  ['a statement row dated after it', { hour: 100, change: -45, capture: { channel: 'import' } }],
])('a posted gap and %s count once', (_description, text) => {
  const account = createAccount([first, last, { hour: 150, balance: 955 }]);
  account.commitChanges(planGapPosting(account), NOW);
  addTexts(account, [text]);

  account.commitChanges(planReplacePostedGaps(account.getData(), NOW), NOW);

  expect(getTotals(account).spentMinor).toBe(45_00);
});

test('a posted gap stays when the text that revealed it is discarded', () => {
  const account = createAccount([first, last]);
  account.commitChanges(planGapPosting(account), NOW);

  addTexts(account, [{ ...last, capture: { id: 'last', state: 'discarded' } }]);

  expect(planReplacePostedGaps(account.getData(), NOW)).toEqual([]);
});

describe('a credit card whose available credit rises from 1,000 to 6,000', () => {
  const createCard = () =>
    createAccount([first, { ...last, balance: 6_000 }], {
      type: 'card',
      creditLimits: [{ amountMinor: 10_000_00, startAt: 0 }],
    });

  test('proposes the limit that explains the rise', () => {
    expect(getStatus(createCard()).credit?.limitRise?.limitMinor).toBe(15_000_00);
  });

  test('owes the same once it has that limit', () => {
    const account = createCard();
    const limit = { walletId: 'bank', limitMinor: 15_000_00, startAt: getStatus(account).gaps[0]?.endAt };

    account.commitChanges(planCreditLimit(account.getData(), limit), NOW);

    expect(getStatus(account)).toMatchObject({ balanceMinor: -9_000_00, gaps: [] });
  });

  test('posts the rise as a repayment, not as income', () => {
    const account = createCard();

    account.commitChanges(planGapPosting(account), NOW);

    expect(getTotals(account).incomeMinor).toBe(0);
    expect(getWalletBalance(account.getData(), account.getData().wallets[0]!)).toBe(-4_000_00);
  });
});

test('a credit card without a limit has gaps in its available credit', () => {
  expect(listGapAmounts(createAccount([first, last], { type: 'card' }))).toEqual([-45]);
});

test('a balance that a later entry moved does not match the bank', () => {
  const { commitChanges, getData } = createAccount([first]);
  const occurredAt = TEST_NOW + HOUR_MS;

  commitChanges([{ collection: 'transactions', record: buildTestTransaction({ occurredAt }) }], occurredAt);

  expect(getBalanceStatus(getData(), getData().wallets[0]!, occurredAt).matchesBank).toBe(false);
});
