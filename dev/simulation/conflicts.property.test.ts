import { calculateTotals, findWallet, getBalanceChange, getWalletBalance } from '@safi/core/ledger';
import { listInstallmentProgress } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import { COLLECTION_NAMES, COLLECTIONS, type AccountData, type Transaction, type Wallet } from '@safi/core/records';
import { planRepairs } from '@safi/core/repairs';
import {
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  createTestNetwork,
  getPropertyParameters,
  TEST_WALLETS,
  type TestPhone,
} from '@safi/core/testing';
import fc from 'fast-check';

import {
  createConflictModel,
  listAllowedEffects,
  MOVEMENT_BUILDERS,
  NEW_CARD_DIGITS,
  type ConflictModel,
  type Effect,
  type MovementKind,
} from './conflictModel';
import { ACTION_GROUPS, CONVERTIBLE_PURCHASE_ID, listCaptures } from './userActions';

const PHONE_COUNT = 3;
const PURCHASE_POUNDS = 6_000;
const POUNDS_PER_MINOR: Record<string, number> = { EGP: 0.01, USD: 0.5 };

/** An upload has one batch for the user's collections and one for the ledger's, and can stop between them. */
function selectCollections(choice: number) {
  return COLLECTION_NAMES.filter((name) => (COLLECTIONS[name].scope === 'user') === (choice % 2 === 0));
}

const SYNC_ACTIONS = {
  sync(phone: TestPhone) {
    phone.pushRecords();
    phone.pullRecords();
  },
  push: (phone: TestPhone) => phone.pushRecords(),
  pushPart: (phone: TestPhone, _: ConflictModel, choice: number) => phone.pushRecords(selectCollections(choice)),
  pullPart: (phone: TestPhone, _: ConflictModel, choice: number) => void phone.pullRecords(selectCollections(choice)),
  restart: (phone: TestPhone) => phone.restartApp(),
};
const { transactions, wallets, installments } = ACTION_GROUPS;
const ACTIONS = { ...SYNC_ACTIONS, ...transactions, ...wallets, ...installments };
type ActionName = keyof typeof ACTIONS;
type Step = [phoneIndex: number, action: ActionName, choice: number];

const ALL_KINDS = Object.keys(MOVEMENT_BUILDERS) as MovementKind[];
const FREQUENT_ACTIONS = ['receiveAlert', 'receiveAlert', 'receiveAlert', 'acceptCapture', 'addNote'];
/** A run on few records has more conflicts than one on all of them. */
const THEMES: [string, MovementKind[], string[]][] = [
  ['bank texts', ALL_KINDS, [...Object.keys(transactions), ...FREQUENT_ACTIONS]],
  ['bank texts that nobody removes', ALL_KINDS, ['undoCapture', 'typeEntry', 'acceptCapture', ...FREQUENT_ACTIONS]],
  [
    'wallets',
    ['spareWalletExpense', 'spareWalletTransfer'],
    [...Object.keys(wallets), 'typeEntry', 'addNote', 'deleteTransaction'],
  ],
  ['installments', ['purchase'], [...Object.keys(installments), 'addNote', 'changeMainCurrency']],
  ['everything', ALL_KINDS, [...Object.keys(ACTIONS), ...FREQUENT_ACTIONS]],
];

function createNetwork(autoPost: boolean) {
  return createTestNetwork({
    autoPost,
    wallets: [
      ...TEST_WALLETS,
      buildTestWallet({ id: 'cash', type: 'cash' }),
      buildTestWallet({ id: 'spare' }),
      buildTestWallet({ id: 'spareCopy' }),
    ],
    rates: [buildTestRate()],
    transactions: [buildTestTransaction({ id: CONVERTIBLE_PURCHASE_ID, amountMinor: PURCHASE_POUNDS * 100 })],
  });
}

/** Runs `steps`, syncs, lets one phone receive and accept whatever is left, and syncs again. */
function runSteps(autoPost: boolean, kinds: MovementKind[], steps: Step[]) {
  const network = createNetwork(autoPost);
  const phones = Array.from({ length: PHONE_COUNT }, network.addPhone);
  const model = createConflictModel(kinds);
  for (const [phoneIndex, action, choice] of steps) ACTIONS[action](phones[phoneIndex]!, model, choice);
  network.syncPhones();

  const phone = phones[0]!;
  const alerts = model.movements.flatMap((movement) => movement.alerts);
  phone.receiveAlerts(alerts);
  for (let count = 0; count < alerts.length; count += 1) ACTIONS.acceptCapture(phone, model, 0);
  network.syncPhones();
  return { phone, phones, model, now: network.getNow() };
}

function toPounds(amountMinor: number, currency: string) {
  return amountMinor && Math.round(amountMinor * POUNDS_PER_MINOR[currency]! * 100) / 100;
}

function getAccountName({ id, last4 }: Wallet) {
  if (last4.includes(NEW_CARD_DIGITS)) return 'newCard';
  return id.startsWith('spare') ? 'spare' : id;
}

function measureEffect({ ledger, wallets: ledgerWallets }: AccountData, records: Transaction[]) {
  const { spentMinor, incomeMinor } = calculateTotals(records, ledger.currency);
  const effect: Effect = {
    spent: toPounds(spentMinor, ledger.currency),
    income: toPounds(incomeMinor, ledger.currency),
  };
  for (const wallet of ledgerWallets) {
    const changeMinor = sumBy(records, (transaction) => getBalanceChange(transaction, wallet.id));
    const name = getAccountName(wallet);
    effect[name] = (effect[name] ?? 0) + toPounds(changeMinor, wallet.currency);
  }
  return Object.fromEntries(Object.entries(effect).filter(([, pounds]) => pounds !== 0));
}

function expectModelTotals(phone: TestPhone, model: ConflictModel) {
  const data = phone.getData();
  for (const movement of model.movements.filter((other) => !model.separated.has(other))) {
    const records = phone.listTransactions().filter(({ localDate }) => localDate === movement.date);
    expect(listAllowedEffects(model, movement)).toContainEqual(measureEffect(data, records));
    expect(records.map(({ note }) => note).join()).toContain(model.lastEdits.get(movement)?.note ?? '');
  }
  expect(data.ledger.currency).toBe(model.currency);
  expect(getWalletBalance(data, findWallet(data, 'cash')!)).toBe(model.cashMinor);
}

function expectPurchaseCountedOnce(phone: TestPhone) {
  const data = phone.getData();
  const records = phone.listTransactions().filter(({ id, link }) => id === CONVERTIBLE_PURCHASE_ID || link);
  const owedMinor = sumBy(listInstallmentProgress(data), ({ remainingMinor }) => remainingMinor);
  expect((measureEffect(data, records).spent ?? 0) + toPounds(owedMinor, 'EGP')).toBe(PURCHASE_POUNDS);
}

function expectCapturesCountedOnce(phone: TestPhone) {
  const liveIds = phone.listTransactions().map(({ id }) => id);
  const listCountingIds = (id: string) =>
    phone
      .listTransactions()
      .filter(({ captureId, matchedCaptureIds = [] }) => [captureId, ...matchedCaptureIds].includes(id))
      .map((transaction) => transaction.id);
  for (const { id, transactionId } of listCaptures(phone, 'posted'))
    expect(listCountingIds(id)).toEqual(liveIds.filter((liveId) => liveId === transactionId));
  for (const { id } of listCaptures(phone, 'discarded')) expect(listCountingIds(id)).toEqual([]);
}

function expectValidWallets(phone: TestPhone) {
  const data = phone.getData();
  expect(data.wallets.filter((wallet) => getAccountName(wallet) === 'newCard').length).toBeLessThanOrEqual(1);
  for (const { walletId, currency, billedCurrency = currency } of phone.listTransactions())
    expect(findWallet(data, walletId)?.currency).toBe(billedCurrency);
}

describe.each(THEMES)('random actions on %s', (_theme, movementKinds, actionNames) => {
  const names = [...Object.keys(SYNC_ACTIONS), ...actionNames] as ActionName[];
  const kindsArbitrary = fc.noBias(fc.uniqueArray(fc.constantFrom(...movementKinds), { minLength: 1, maxLength: 3 }));
  const stepArbitrary = fc.noBias(fc.tuple(fc.nat(PHONE_COUNT - 1), fc.constantFrom(...names), fc.nat(59)));
  const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 70, size: 'max' }));

  test('three phones end with the totals of the model and with nothing to repair', () => {
    const property = fc.property(fc.boolean(), kindsArbitrary, stepsArbitrary, (autoPost, kinds, steps) => {
      const { phone, phones, model, now } = runSteps(autoPost, kinds, steps);

      expectModelTotals(phone, model);
      expectPurchaseCountedOnce(phone);
      expectCapturesCountedOnce(phone);
      expectValidWallets(phone);
      for (const other of phones) expect(other.getTotals()).toEqual(phone.getTotals());
      expect(planRepairs(phone.getData(), { now, findRecord: phone.findRecord })).toEqual([]);
    });

    fc.assert(property, getPropertyParameters(15));
  });

  test('one phone never needs a repair', () => {
    const property = fc.property(fc.boolean(), kindsArbitrary, stepsArbitrary, (autoPost, kinds, steps) => {
      const phone = createNetwork(autoPost).addPhone();
      const model = createConflictModel(kinds);
      for (const [, action, choice] of steps) {
        ACTIONS[action](phone, model, choice);

        expect(phone.pullRecords()).toEqual([]);
      }
    });

    fc.assert(property, getPropertyParameters(5));
  });
});
