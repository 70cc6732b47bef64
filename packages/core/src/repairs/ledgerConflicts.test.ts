import { deriveCaptureId, planAddWalletForCapture } from '@safi/core/capture';
import { findWallet, listGaps } from '@safi/core/ledger';
import {
  getInstallmentOccurrence,
  listInstallmentProgress,
  planAddMovement,
  planDeleteInstallmentPlan,
  planDeletePlan,
  planPayOccurrence,
  planPayOffInstallments,
  planSaveInstallmentPlan,
  proposeInstallmentPlan,
} from '@safi/core/plans';
import { findInPartitions } from '@safi/core/records';
import {
  buildTestAlert,
  buildTestDebt,
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  createTwoPhones,
  TEST_NOW,
  TEST_TIME_ZONE,
  type TestPhone,
  type TestPlanner,
} from '@safi/core/testing';
import {
  planCreateTransaction,
  planDeleteTransactions,
  planEditTransaction,
  toTransactionEntry,
  type TransactionEntry,
} from '@safi/core/transactions';
import {
  getNetWorth,
  planChangeLedgerCurrency,
  planCorrectBalance,
  planDeleteWallet,
  planMergeWallets,
  planPostGap,
  planSaveRate,
  planSaveWallet,
} from '@safi/core/wallets';

const TODAY = '2027-01-15';
const BANK = buildTestWallet({ openingBalanceMinor: 10_000_00 });

const getNetWorthMinor = (phone: TestPhone) => getNetWorth(phone.getData(), TEST_NOW).totalMinor;
const addEntry =
  (fields: Partial<TransactionEntry>): TestPlanner =>
  (data, now) => {
    const entry = { ...toTransactionEntry(buildTestTransaction(), TEST_TIME_ZONE), ...fields };
    return planCreateTransaction(data, { id: 'added', entry }, now);
  };

describe.each(['before', 'after'])('one phone acts %s the other, both offline', (order) => {
  /** Returns a phone after both actions have synced. */
  function runConflict(phones: ReturnType<typeof createTwoPhones>, action: TestPlanner, otherAction: TestPlanner) {
    phones.first.commitPlan(order === 'before' ? action : otherAction);
    phones.second.commitPlan(order === 'before' ? otherAction : action);
    phones.syncPhones();
    return phones.first;
  }

  describe('wallets', () => {
    const wallets = [BANK, buildTestWallet({ id: 'spare', name: 'Spare' })];
    const transfer = addEntry({ kind: 'transfer', amountMinor: 2_000_00, counterpartWalletId: 'spare' });
    const changeCurrency: TestPlanner = (data) =>
      planSaveWallet(data, { ...findWallet(data, 'spare')!, currency: 'USD' });
    const mergeSpare: TestPlanner = (data) => planMergeWallets(data, { sourceId: 'spare', targetId: 'bank' });

    test('a card that each adds from another text is one wallet', () => {
      const phones = createTwoPhones({ wallets: [] });
      const earlier = buildTestAlert(
        'Your debit card 9184 was charged EGP 300 at ZARA. Available balance EGP 10,000.00',
      );
      const later = buildTestAlert(
        'Your debit card 9184 was charged EGP 1,470 at NOON. Available balance EGP 8,530.00',
        30,
      );
      phones.first.receiveAlerts([order === 'before' ? earlier : later]);
      phones.second.receiveAlerts([order === 'before' ? later : earlier]);

      const phone = runConflict(
        phones,
        (data, now) => planAddWalletForCapture(data, deriveCaptureId(earlier), now),
        (data, now) => planAddWalletForCapture(data, deriveCaptureId(later), now),
      );

      expect(phone.getData().wallets).toHaveLength(1);
      expect(getNetWorthMinor(phone)).toBe(8_530_00);
    });

    test('cash that both set to 500 is 500', () => {
      const phones = createTwoPhones({
        wallets: [buildTestWallet({ id: 'cash', type: 'cash', openingBalanceMinor: 920_00 })],
      });
      const countCash: TestPlanner = (data, now) =>
        planCorrectBalance(data, { walletId: 'cash', balanceMinor: 500_00 }, now);

      expect(runConflict(phones, countCash, countCash).getTotals()).toEqual({ cash: 500 });
    });

    test('a gap that both post counts once', () => {
      const phones = createTwoPhones();
      phones.first.receiveAlerts([
        buildTestAlert('Your card 7713 was charged EGP 300 at ZARA. Available balance EGP 5,000.00', -30_000),
        buildTestAlert('Your card 7713 was charged EGP 100 at NOON. Available balance EGP 4,860.00', -20_000),
      ]);
      phones.syncPhones();
      const postGap: TestPlanner = (data, now) => {
        const [gap] = listGaps(data, findWallet(data, 'bank')!, now);
        return planPostGap(data, { walletId: 'bank', gapId: gap!.id, kind: 'entry' }, now);
      };

      expect(runConflict(phones, postGap, postGap).getTotals()).toEqual({ spent: 440, bank: 4_860 });
    });

    test('a deleted wallet comes back with the money that was moved into it', () => {
      const phone = runConflict(createTwoPhones({ wallets }), (data) => planDeleteWallet(data, 'spare'), transfer);

      expect(phone.getTotals()).toEqual({ bank: 8_000, spare: 2_000 });
    });

    test.each([
      ['is converted at a known rate', [buildTestRate()], { bank: 8_000, spare: 40 }],
      ['stays in its own currency when no rate is known', [], { bank: 8_000, spare_EGP: 2_000 }],
    ])('a transfer into a wallet whose currency changes %s', (_name, rates, expected) => {
      const phone = runConflict(createTwoPhones({ wallets, rates }), changeCurrency, transfer);

      expect(phone.getTotals()).toEqual(expected);
      expect(getNetWorthMinor(phone)).toBe(10_000_00);
    });

    test('an expense in a wallet whose currency changes is billed in the new one', () => {
      const phones = createTwoPhones({ wallets, rates: [buildTestRate()] });

      const phone = runConflict(phones, changeCurrency, addEntry({ walletId: 'spare', feeMinor: 50_00 }));

      expect(phone.getTotals()).toEqual({ spent: 150, bank: 10_000, spare: -3 });
    });

    test('an entry in a merged wallet moves to the wallet that remains', () => {
      const phone = runConflict(createTwoPhones({ wallets }), mergeSpare, addEntry({ walletId: 'spare' }));

      expect(phone.getTotals()).toEqual({ spent: 100, bank: 9_900 });
    });

    test('a merged wallet that is renamed stays merged', () => {
      const rename: TestPlanner = (data) => planSaveWallet(data, { ...findWallet(data, 'spare')!, name: 'Old' });

      expect(runConflict(createTwoPhones({ wallets }), mergeSpare, rename).getData().wallets).toHaveLength(1);
    });

    test('a merge does not restore a deleted entry', () => {
      const phones = createTwoPhones({
        wallets,
        transactions: [buildTestTransaction({ id: 'lunch', walletId: 'spare' })],
      });

      const phone = runConflict(phones, mergeSpare, (data) => planDeleteTransactions(data, ['lunch']));

      expect(phone.getTotals()).toEqual({ bank: 10_000 });
    });
  });

  describe('plans', () => {
    const transactions = [
      buildTestTransaction({ id: 'television', amountMinor: 6_000_00 }),
      buildTestTransaction({ amountMinor: 2_220_00 }),
    ];
    const convert: TestPlanner = (data) => {
      const plan = proposeInstallmentPlan(data, findInPartitions(data.transactions, 'television')!, 6);
      return planSaveInstallmentPlan(data, { ...plan, id: 'plan' });
    };
    const addNote: TestPlanner = (data, now) => planEditTransaction(data, 'television', { note: 'Bedroom' }, now);
    const deletePlan: TestPlanner = (data) => planDeleteInstallmentPlan(data, 'plan');
    const payOff: TestPlanner = (data, now) => planPayOffInstallments(data, 'plan', now);
    const payOne: TestPlanner = (data, now) => {
      const progress = listInstallmentProgress(data)[0]!;
      return planPayOccurrence(data, getInstallmentOccurrence(progress, progress.nextInstallment!), now);
    };

    test.each([
      ['deleted while its purchase gets a note', deletePlan, addNote, []],
      ['paid off and deleted', payOff, deletePlan, []],
      ['paid off while one installment is paid', payOff, payOne, [{ remainingMinor: 0 }]],
      ['paid off twice', payOff, payOff, [{ remainingMinor: 0 }]],
    ])(
      'a purchase counts once and nothing is owed when its plan is %s',
      (_name, action, otherAction, expectedPlans) => {
        const phones = createTwoPhones({ transactions });
        phones.first.commitPlan(convert);
        phones.syncPhones();

        const phone = runConflict(phones, action, otherAction);

        expect(phone.getTotals()).toEqual({ spent: 8_220, bank: -8_220 });
        expect(listInstallmentProgress(phone.getData())).toMatchObject(expectedPlans);
      },
    );

    test('a purchase that is converted while it gets a note counts through its plan', () => {
      const phone = runConflict(createTwoPhones({ transactions }), convert, addNote);

      expect(phone.getTotals().spent).toBe(2_220);
      expect(listInstallmentProgress(phone.getData())).toMatchObject([{ remainingMinor: 6_000_00 }]);
    });

    test('a loan stays neutral when its debt is deleted', () => {
      const debt = buildTestDebt();
      const loan = { id: 'loan', isIncrease: true, amountMinor: 300_00, date: TODAY, walletId: 'bank' };

      const phone = runConflict(
        createTwoPhones({ debts: [debt] }),
        (data) => planDeletePlan(data, 'debts', debt.id),
        (data, now) => planAddMovement(data, debt, loan, now),
      );

      expect(phone.getTotals()).toEqual({ bank: -300 });
    });
  });

  describe('currencies', () => {
    const changeToDollars: TestPlanner = (data) =>
      planChangeLedgerCurrency(data, { currency: 'USD', price: '0.02' }, TODAY);

    test.each<[string, TestPlanner, object]>([
      ['a deletion', (data) => planDeleteTransactions(data, ['lunch']), {}],
      [
        'an edit',
        (data, now) => planEditTransaction(data, 'lunch', { amountMinor: 250_00 }, now),
        { spent: 5, bank: -250 },
      ],
      ['a new entry', addEntry({ amountMinor: 400_00 }), { spent: 10, bank: -500 }],
    ])('a change of the main currency and %s both hold', (_name, action, expected) => {
      const phones = createTwoPhones({ transactions: [buildTestTransaction({ id: 'lunch' })] });

      const phone = runConflict(phones, changeToDollars, action);

      expect(phone.getData().ledger.currency).toBe('USD');
      expect(phone.getTotals()).toEqual(expected);
    });

    test('a foreign entry counts at the rate that the other phone saved', () => {
      const saveRate: TestPlanner = (data) =>
        planSaveRate(data, { asset: 'USD', currency: 'EGP', price: '50', date: TODAY });

      const phone = runConflict(createTwoPhones(), saveRate, addEntry({ amountMinor: 10_00, currency: 'USD' }));

      expect(phone.getTotals()).toEqual({ spent: 500, bank: -500 });
    });
  });
});

test('a card that two phones add under different main currencies is one wallet in the currency of its texts', () => {
  const { first, second, syncPhones } = createTwoPhones({ wallets: [] });
  second.commitPlan((data) => planChangeLedgerCurrency(data, { currency: 'USD', price: '0.02' }, TODAY));

  [first, second].forEach((phone, index) => {
    const alert = buildTestAlert(`Your debit card 9184 was charged EGP ${300 + index} at ZARA`, index * 30);
    phone.receiveAlerts([alert]);
    phone.commitPlan((data, now) => planAddWalletForCapture(data, deriveCaptureId(alert), now));
  });
  syncPhones();

  expect(first.getData().wallets).toMatchObject([{ currency: 'EGP' }]);
});
