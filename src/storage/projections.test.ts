import { planKeepPrivate, planSharingStep, planStopSharing, planTransactionSharing } from '@safi/core/account';
import { planUndoChanges, type Transaction } from '@safi/core/records';
import { buildTestInstallmentPlan, buildTestTransaction, TEST_LEDGER_ID, TEST_NOW } from '@safi/core/testing';
import { getProjectionChecksums, planMonthProjections } from '@safi/core/transactions';
import { planMergeWallets } from '@safi/core/wallets';

import { HOUSEHOLD_ID, openTestHousehold, type TestMember } from '~/test/sync/testHousehold';
import { buildServerRecord, buildTransactionChange } from '~/test/sync/testPhone';

async function openSharingMember() {
  const { mona } = await openTestHousehold();
  await mona.shareWallet();
  return mona;
}

function setShared({ store }: TestMember, id: string, isShared: boolean) {
  return store.commitChanges((data) =>
    planTransactionSharing(data, HOUSEHOLD_ID, [buildTestTransaction({ id })], isShared),
  );
}

function setMerchantShared({ store }: TestMember, targetId: string, isShared: boolean) {
  const key = { sharedLedgerId: HOUSEHOLD_ID, kind: 'merchant', targetId } as const;
  return store.commitChanges((data) => [planSharingStep(data, key, { startAt: 0, isShared })]);
}

describe('a wallet', () => {
  test('shares nothing until the member chooses', async () => {
    const { mona } = await openTestHousehold();

    await mona.saveTransaction();

    expect(mona.listShared()).toEqual([]);
  });

  test('shares its past from the start date', async () => {
    const { mona } = await openTestHousehold();
    await mona.saveTransaction({ localDate: '2026-12-31' });
    await mona.saveTransaction({ localDate: '2027-01-01' });

    await mona.shareWallet();

    expect(mona.listShared()).toMatchObject([{ localDate: '2027-01-01' }]);
  });

  test.each<[string, Partial<Transaction>]>([
    ['income', { type: 'income', direction: 'credit', categoryId: 'salary' }],
    ["another wallet's spending", { walletId: 'savings' }],
    ['a transfer between own wallets', { type: 'transfer', counterpartWalletId: 'savings' }],
    ['a loan', { link: { kind: 'debt', id: 'karim' } }],
  ])('that shares spending does not share %s', async (_description, fields) => {
    const mona = await openSharingMember();

    await mona.saveTransaction(fields);

    expect(mona.listShared()).toEqual([]);
  });

  test('shares income as a separate choice', async () => {
    const mona = await openSharingMember();
    await mona.saveTransaction({ type: 'income', direction: 'credit', categoryId: 'salary' });

    await mona.shareWallet({ sharesIncome: true });

    expect(mona.getTotals().incomeMinor).toBe(100_00);
  });

  test('shares only the fee of a transfer between own wallets', async () => {
    const mona = await openSharingMember();

    await mona.saveTransaction({ type: 'transfer', counterpartWalletId: 'savings', feeMinor: 5_00 });

    expect(mona.listShared()).toMatchObject([{ amountMinor: 5_00, categoryId: 'fees' }]);
  });

  test.each([
    ['keeps', TEST_NOW, 1],
    ['withdraws', 0, 0],
  ])('that stops %s the past', async (_description, stopAt, expectedCount) => {
    const mona = await openSharingMember();
    await mona.saveTransaction({ localDate: '2027-01-10' });

    await mona.shareWallet({ sharesSpending: false }, stopAt);
    await mona.saveTransaction({ localDate: '2027-01-16' });

    expect(mona.listShared()).toHaveLength(expectedCount);
  });

  test.each([
    ['bank', 'savings'],
    ['savings', 'bank'],
  ])('shares no private transaction when %s is merged into %s', async (sourceId, targetId) => {
    const mona = await openSharingMember();
    await mona.saveTransaction({ merchant: 'Zooba' });
    await mona.saveTransaction({ merchant: 'Jeweller', walletId: 'savings' });

    await mona.store.commitChanges((data) =>
      planKeepPrivate(data, planMergeWallets(data, { sourceId, targetId }), TEST_NOW),
    );

    expect(mona.listShared()).toMatchObject([{ merchant: 'Zooba' }]);
  });

  test('stays shared after it is merged into another', async () => {
    const mona = await openSharingMember();
    await mona.saveTransaction();

    await mona.store.commitChanges((data) => planMergeWallets(data, { sourceId: 'bank', targetId: 'savings' }));

    expect(mona.listShared()).toHaveLength(1);
  });
});

describe('a projection', () => {
  test('follows an edit into another month', async () => {
    const mona = await openSharingMember();
    await mona.saveTransaction({ id: 'lunch' });

    await mona.saveTransaction({ id: 'lunch', amountMinor: 70_00, localDate: '2027-02-02' });

    expect(mona.listShared()).toMatchObject([{ amountMinor: 70_00, localDate: '2027-02-02' }]);
  });

  test('leaves no detail behind when its source is deleted', async () => {
    const mona = await openSharingMember();
    await mona.saveTransaction({ id: 'ring', merchant: 'Jeweller', amountMinor: 9876_54 });

    await mona.saveTransaction({ id: 'ring', deleted: true });

    expect(JSON.stringify(mona.getShared().transactions)).not.toMatch(/Jeweller|987654|2027-01-15/);
  });

  test('returns when the deletion is undone', async () => {
    const mona = await openSharingMember();
    await mona.saveTransaction({ id: 'lunch' });
    const { previousData, changes } = await mona.saveTransaction({ id: 'lunch', deleted: true });

    await mona.store.commitChanges(planUndoChanges(previousData, changes));

    expect(mona.getTotals().spentMinor).toBe(100_00);
  });

  test('counts a foreign purchase at its billed amount', async () => {
    const mona = await openSharingMember();

    await mona.saveTransaction({ currency: 'USD', billedCurrency: 'EGP', billedMinor: 5100_00, feeMinor: 50_00 });

    expect(mona.getTotals().spentMinor).toBe(5150_00);
  });

  test("holds only the member's part of a purchase that is split with people", async () => {
    const mona = await openSharingMember();

    await mona.saveTransaction({ shares: [{ weight: 1 }, { debtId: 'karim', weight: 3 }] });

    expect(mona.listShared()).toMatchObject([{ amountMinor: 25_00 }]);
  });

  test('keeps a split, with a private category as Other', async () => {
    const mona = await openSharingMember();
    const splits = [
      { categoryId: 'food', amountMinor: 60_00 },
      { categoryId: 'therapy', amountMinor: 40_00 },
    ];

    await mona.saveTransaction({ splits });

    expect(Object.fromEntries(mona.getTotals().spentByCategory)).toEqual({ food: 60_00, other: 40_00 });
  });
});

describe('a private transaction', () => {
  test.each<[string, Partial<Transaction>]>([
    ['once its capture posts', { captureId: 'gift' }],
    ['after it is joined to a bank text', { joinedEntryIds: ['gift'] }],
    ['in its refund', { direction: 'credit', isRefund: true, refundOfId: 'gift', localDate: '2027-02-03' }],
    ['in its installments', { link: { kind: 'installment', id: 'phonePlan', dueDate: '2027-02-01' } }],
  ])('stays private %s', async (_description, fields) => {
    const mona = await openSharingMember();
    const plan = buildTestInstallmentPlan({ purchaseId: 'gift' });
    await mona.store.commitChanges([{ collection: 'installmentPlans', record: plan }]);
    await mona.saveTransaction({ id: 'gift' });
    await setShared(mona, 'gift', false);

    await mona.saveTransaction(fields);

    expect(mona.listShared()).toEqual([]);
  });
});

describe('a merchant', () => {
  test('is shared from a private wallet', async () => {
    const { mona } = await openTestHousehold();
    await setMerchantShared(mona, 'Seoudi', true);

    await mona.saveTransaction({ merchant: 'SEOUDI' });

    expect(mona.listShared()).toHaveLength(1);
  });

  test('stays private under a new name', async () => {
    const mona = await openSharingMember();
    await setMerchantShared(mona, 'Clinic', false);
    const record = { id: 'rule', merchantKey: 'clinic', merchant: 'CLINIC', displayName: 'Dr Hany' };
    await mona.store.commitChanges([{ collection: 'merchantRules', record }]);

    await mona.saveTransaction({ merchant: 'Dr Hany' });

    expect(mona.listShared()).toEqual([]);
  });

  test('yields to the choice for one transaction', async () => {
    const mona = await openSharingMember();
    await setMerchantShared(mona, 'Clinic', false);
    await mona.saveTransaction({ id: 'visit', merchant: 'Clinic' });

    await setShared(mona, 'visit', true);

    expect(mona.listShared()).toHaveLength(1);
  });
});

test('withdrawing everything includes a transaction that was shared by hand', async () => {
  const mona = await openSharingMember();
  await mona.saveTransaction();
  await mona.saveTransaction({ id: 'picked', walletId: 'savings' });
  await setShared(mona, 'picked', true);

  await mona.store.commitChanges((data) => planStopSharing(data, HOUSEHOLD_ID, 0));

  expect(mona.listShared()).toEqual([]);
});

describe('reconciling', () => {
  const POSTING = buildServerRecord(buildTransactionChange({ ledgerId: TEST_LEDGER_ID, source: 'recurring' }), 0);

  test('changes nothing after a commit', async () => {
    const mona = await openSharingMember();

    await mona.saveTransaction({ merchant: 'Seoudi', feeMinor: 1_00 });

    expect(planMonthProjections(mona.getHousehold(), '2027-01')).toEqual([]);
  });

  test('is due for a month that a pull changed', async () => {
    const mona = await openSharingMember();
    await mona.saveTransaction();
    const checksum = getProjectionChecksums(mona.getHousehold()).get('2027-01');

    await mona.store.replica.applyRemoteRecords([POSTING]);

    expect(getProjectionChecksums(mona.getHousehold()).get('2027-01')).not.toBe(checksum);
  });

  test('shares what the server posted', async () => {
    const mona = await openSharingMember();
    await mona.store.replica.applyRemoteRecords([POSTING]);

    await mona.store.commitChanges(planMonthProjections(mona.getHousehold(), '2027-01'));

    expect(mona.getTotals().spentMinor).toBe(100_00);
  });
});
