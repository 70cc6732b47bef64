import { getSpendingByMember, planExclusion } from '@safi/core/account';
import { buildExportReport, listExportWallets } from '@safi/core/backup';
import { findLimit, planBudget } from '@safi/core/budgets';
import { HOUR_MS, MINUTE_MS } from '@safi/core/calendar';
import { getHomeFigures } from '@safi/core/home';
import { JOINT_SPENDER_ID } from '@safi/core/ledger';
import { listUnpaidBills, planCatchUp, proposeRuleFromHistory } from '@safi/core/plans';
import type { Transaction } from '@safi/core/records';
import { buildTestRate, buildTestRule, buildTestWallet, TEST_NOW } from '@safi/core/testing';
import { findHouseholdQuestion, planHouseholdAnswer, planMonthProjections } from '@safi/core/transactions';

import { HOUSEHOLD_ID as ledgerId, openTestHousehold, type TestMember } from '~/test/sync/testHousehold';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const SENT = { type: 'transfer', categoryId: 'other', amountMinor: 3000_00, source: 'sms' } as const;
const RECEIVED = { ...SENT, direction: 'credit', categoryId: 'otherIncome' } as const;

/** Both members share everything, and each saves their transactions. */
async function openHousehold(byMona: Partial<Transaction>[], byOmar: Partial<Transaction>[], jointCount = 0) {
  const household = await openTestHousehold();
  const { mona, omar, exchangeRecords } = household;
  await mona.shareWallet({ sharesIncome: true, isJoint: jointCount > 0 });
  await omar.shareWallet({ sharesIncome: true, isJoint: jointCount > 1 });
  for (const fields of byMona) await mona.saveTransaction(fields);
  for (const fields of byOmar) await omar.saveTransaction(fields);
  await exchangeRecords();
  return household;
}

async function confirmQuestion({ store, getHousehold, getShared }: TestMember) {
  const question = findHouseholdQuestion(getHousehold())!;
  await store.commitChanges(planHouseholdAnswer(getShared(), question, true));
  await store.commitChanges(planMonthProjections(getHousehold(), '2027-01'));
}

test('says who spent what', async () => {
  const { mona } = await openHousehold([{ amountMinor: 300_00 }], [{ amountMinor: 200_00 }]);

  expect(getSpendingByMember(mona.getShared(), JANUARY).members).toMatchObject([
    { userId: 'user1', spentMinor: 300_00 },
    { userId: 'user2', spentMinor: 200_00 },
  ]);
});

test('safe-to-spend counts both members', async () => {
  const payment = { amountMinor: 650_00, localDate: '2027-01-10' };
  const { mona } = await openHousehold([payment], [payment]);

  await mona.store.commitChanges(planBudget(mona.getShared(), { limitMinor: 3000_00 }, '2027-01-15'));

  expect(getHomeFigures(mona.getShared(), '2027-01-15').safeToSpend.amountMinor).toBe(100_00);
});

test('exports what each member shares under their name, with no balance', async () => {
  const { mona } = await openHousehold([], [{ amountMinor: 200_00 }]);
  const data = mona.getShared();

  const { statements } = buildExportReport(data, { range: JANUARY, wallets: listExportWallets(data) });

  expect(statements).toMatchObject([{ wallet: { name: 'Omar' }, moneyOutMinor: 200_00, closingMinor: undefined }]);
});

test('counts once a payment that its member also typed into the shared ledger', async () => {
  const { mona } = await openHousehold([], [{ merchant: 'ZOOBA' }, { merchant: 'lunch', ledgerId }]);

  expect(mona.listShared()).toMatchObject([{ merchant: 'lunch' }]);
});

test.each([
  ['all', 300_00],
  ['budget', 100_00],
] as const)("a member's spending in the scope %s is %i", async (scope, expectedMinor) => {
  const { mona } = await openTestHousehold();
  await mona.shareWallet();

  await mona.saveTransaction({ amountMinor: 100_00 });
  await mona.saveTransaction({ amountMinor: 200_00, isExcludedFromBudget: true });

  expect(getSpendingByMember(mona.getShared(), JANUARY, scope).members[0]?.spentMinor).toBe(expectedMinor);
});

describe('a transfer', () => {
  test('is neutral when both members report it', async () => {
    const { mona } = await openHousehold([SENT], [{ ...RECEIVED, occurredAt: TEST_NOW + MINUTE_MS }]);

    expect(mona.getTotals()).toMatchObject({ spentMinor: 0, incomeMinor: 0 });
  });

  test("is neutral, apart from its fee, when it has a member's full name", async () => {
    const { mona } = await openHousehold([], [{ ...SENT, merchant: 'MONA ADEL HASSAN', feeMinor: 3_00 }]);

    expect(mona.getTotals().spentMinor).toBe(3_00);
  });

  test('is spending when it names somebody else', async () => {
    const { mona } = await openHousehold([{ ...SENT, merchant: 'KARIM FOUAD' }], [RECEIVED]);

    expect(mona.getTotals().spentMinor).toBe(3000_00);
  });

  test("asks when it has only a member's first name", async () => {
    const { mona } = await openHousehold([{ ...SENT, merchant: 'OMAR SAID' }], []);

    expect(findHouseholdQuestion(mona.getHousehold())).toMatchObject({ kind: 'member', memberId: 'user2' });
  });

  test('follows the answer about another one to the same name', async () => {
    const transfers = [3000_00, 500_00].map((amountMinor) => ({ ...SENT, amountMinor, merchant: 'OMAR SAID' }));
    const { mona } = await openHousehold(transfers, []);

    await confirmQuestion(mona);

    expect(mona.getTotals().spentMinor).toBe(0);
  });
});

describe('a charge that both phones report', () => {
  const CHARGE = { merchant: 'Seoudi' };

  test.each([
    [2, 100_00],
    [1, 200_00],
  ])('with %i wallets marked as joint counts %i', async (jointCount, expectedMinor) => {
    const { omar } = await openHousehold([CHARGE], [CHARGE], jointCount);

    expect(omar.getTotals().spentMinor).toBe(expectedMinor);
  });

  test('does not absorb a second equal charge', async () => {
    const { omar } = await openHousehold([CHARGE], [CHARGE, { ...CHARGE, occurredAt: TEST_NOW + HOUR_MS }], 2);

    expect(omar.getTotals().spentMinor).toBe(200_00);
  });

  test('counts once across the end of a month', async () => {
    const midnight = Date.parse('2027-01-31T22:00:00Z');
    const { omar } = await openHousehold([{ occurredAt: midnight - MINUTE_MS }], [{ occurredAt: midnight }], 2);

    expect(omar.getTotals().spentMinor).toBe(100_00);
  });

  test('belongs to neither member', async () => {
    const { omar } = await openHousehold([CHARGE], [CHARGE], 2);

    expect(getSpendingByMember(omar.getShared(), JANUARY).members[0]?.userId).toBe(JOINT_SPENDER_ID);
  });
});

describe('a shared bill', () => {
  const RULE = buildTestRule({ ledgerId, startDate: '2027-01-14' });
  const RENT = { ...SENT, amountMinor: 4500_00, merchant: 'HASSAN FATHY' };

  async function openWithRent(waitsForBank: boolean, payment: Partial<Transaction>) {
    const household = await openHousehold([], []);
    const { mona, omar, exchangeRecords } = household;
    await mona.store.commitChanges([
      { collection: 'wallets', record: buildTestWallet({ ledgerId }) },
      { collection: 'recurringRules', record: { ...RULE, waitsForBank } },
    ]);
    await mona.store.commitChanges(planCatchUp(mona.getShared(), TEST_NOW));
    await exchangeRecords();
    await omar.saveTransaction(payment);
    await exchangeRecords();
    return household;
  }

  test("is settled by a member's text", async () => {
    const { mona } = await openWithRent(true, RENT);

    expect(listUnpaidBills(mona.getShared(), JANUARY, '2027-01-15')).toEqual([]);
  });

  test('stays unpaid after another payment', async () => {
    const { mona } = await openWithRent(true, { merchant: 'Zooba' });

    expect(listUnpaidBills(mona.getShared(), JANUARY, '2027-01-15')).toHaveLength(1);
  });

  test('that its rule has posted counts once, in its category', async () => {
    const { mona } = await openWithRent(false, RENT);

    expect(Object.fromEntries(mona.getTotals().spentByCategory)).toEqual({ housing: 4500_00 });
  });

  test('takes a near amount once the member confirms it', async () => {
    const { omar } = await openWithRent(false, { ...RENT, amountMinor: 4700_00 });

    await confirmQuestion(omar);

    expect(omar.getTotals().spentMinor).toBe(4700_00);
  });

  test("that is made from a member's payment has a wallet of the shared ledger", async () => {
    const { mona } = await openWithRent(true, { merchant: 'Gym' });

    const rule = proposeRuleFromHistory(mona.getShared(), mona.listShared()[0]!, '2027-01-15');

    expect(rule).toMatchObject({ template: { walletId: 'bank' }, waitsForBank: true });
  });

  test('stays settled after its amount is raised', async () => {
    const { mona, omar, exchangeRecords } = await openWithRent(false, RENT);
    const record = { ...RULE, template: { ...RULE.template, amountMinor: 6000_00 } };
    await mona.store.commitChanges([{ collection: 'recurringRules', record }]);
    await exchangeRecords();

    expect(planMonthProjections(omar.getHousehold(), '2027-01')).toEqual([]);
  });
});

test("a member's later budget replaces the owner's of the same day", async () => {
  const { mona, omar, exchangeRecords } = await openHousehold([], []);
  await mona.store.commitChanges(planBudget(mona.getShared(), { limitMinor: 9000_00 }, '2027-01-15'));
  await exchangeRecords();

  const changes = planBudget(omar.getShared(), { limitMinor: 8000_00 }, '2027-01-15');
  await omar.store.commitChanges(changes.map((change) => ({ ...change, updatedAt: TEST_NOW + MINUTE_MS })));
  await exchangeRecords();

  expect(findLimit(mona.getShared(), JANUARY)).toBe(8000_00);
});

describe("a member's entry", () => {
  test('leaves the totals of both when the owner excludes it', async () => {
    const { mona, omar, exchangeRecords } = await openHousehold([], [{ id: 'dinner', ledgerId }]);

    await mona.store.commitChanges(planExclusion(ledgerId, 'dinner', true));
    await exchangeRecords();

    expect(omar.getTotals().spentMinor).toBe(0);
  });

  test("takes the owner's rate without the member's phone", async () => {
    const { mona } = await openHousehold([], [{ ledgerId, currency: 'USD', billedCurrency: 'EGP' }]);

    await mona.store.commitChanges([{ collection: 'rates', record: buildTestRate({ ledgerId }) }]);

    expect(mona.getTotals().spentMinor).toBe(5000_00);
  });
});

test('an edit leaves the identity of the other months unchanged', async () => {
  const { mona } = await openHousehold([{ localDate: '2027-01-05' }], [{ localDate: '2027-01-05' }], 2);
  const [january] = mona.getShared().transactions;

  await mona.saveTransaction({ localDate: '2027-02-10' });

  expect(mona.getShared().transactions[1]).toBe(january);
});
