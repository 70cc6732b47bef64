import { addDays, getInstant } from '@safi/core/calendar';
import { getRangeTotals, getWalletBalance, type MemoryAccount } from '@safi/core/ledger';
import {
  listCircleOccurrences,
  planAddMovement,
  planDeletePlan,
  planPayOccurrence,
  type BalancePlan,
  type MovementInput,
} from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';
import {
  buildTestCircle,
  buildTestDebt,
  buildTestGoal,
  buildTestWallet,
  createTestAccount,
  getPropertyParameters,
  TEST_NOW,
  TEST_TIME_ZONE,
  type TestRecords,
} from '@safi/core/testing';
import fc from 'fast-check';

import { getNetWorth } from './netWorth';

const PARAMETERS = getPropertyParameters(60);
const TODAY = '2027-01-15';
const ALL_TIME = { startDate: '2020-01-01', endDate: '2035-01-01' };
const OPENING_MINOR = 50_000_00;

const currencyArbitrary = fc.constantFrom('EGP', 'KWD', 'JPY');
const amountArbitrary = fc.integer({ min: 1, max: 1_000_000_00 });
const dateArbitrary = fc.nat(400).map((dayCount) => addDays(TODAY, -dayCount));
const movementsArbitrary = fc.array(
  fc.record({ isIncrease: fc.boolean(), amountMinor: amountArbitrary, date: dateArbitrary }),
  { minLength: 1, maxLength: 8 },
);
const debtArbitrary = fc
  .record({ currency: currencyArbitrary, direction: fc.constantFrom('owedToMe', 'iOwe') })
  .map(buildTestDebt);
const circleArbitrary = fc
  .integer({ min: 2, max: 12 })
  .chain((memberCount) =>
    fc.record({
      memberCount: fc.constant(memberCount),
      payoutMonth: fc.integer({ min: 1, max: memberCount }),
      contributionMinor: amountArbitrary,
      currency: currencyArbitrary,
      startDate: dateArbitrary,
      skipsOwnContribution: fc.boolean(),
    }),
  )
  .map(buildTestCircle);

function createAccount(currency: string, records: TestRecords) {
  const wallets = [
    buildTestWallet({ currency, openingBalanceMinor: OPENING_MINOR }),
    buildTestWallet({ id: 'savings', currency }),
  ];
  return createTestAccount({ wallets, ...records }, { currency });
}

function addMovements(
  account: MemoryAccount,
  plan: BalancePlan,
  movements: Omit<MovementInput, 'id'>[],
  walletId?: string,
) {
  const changes = movements.flatMap((movement, index) =>
    planAddMovement(
      account.getData(),
      plan,
      { ...movement, id: `movement${index}`, walletId, destinationWalletId: 'savings' },
      TEST_NOW,
    ),
  );
  account.commitChanges(changes, TEST_NOW);
  return account;
}

function createDebtAccount(
  debt: ReturnType<typeof buildTestDebt>,
  movements: Omit<MovementInput, 'id'>[],
  walletId?: string,
) {
  return addMovements(createAccount(debt.currency, { debts: [debt] }), debt, movements, walletId);
}

function createCircleAccount(circle: ReturnType<typeof buildTestCircle>, settledCount = Infinity) {
  const account = createAccount(circle.currency, { circles: [circle] });
  const data = account.getData();
  const changes = listCircleOccurrences(data, ALL_TIME)
    .slice(0, settledCount)
    .flatMap((occurrence) =>
      planPayOccurrence(
        data,
        { ...occurrence, walletId: 'bank' },
        TEST_NOW,
        getInstant(occurrence.dueDate, '09:00', TEST_TIME_ZONE),
      ),
    );
  account.commitChanges(changes, TEST_NOW);
  return account;
}

function getTotal(account: MemoryAccount, date?: string) {
  return getNetWorth(account.getData(), TEST_NOW, date).totalMinor;
}

function getLedgerFigures(data: AccountData) {
  return {
    totals: getRangeTotals(data, ALL_TIME),
    balances: data.wallets.map((wallet) => getWalletBalance(data, wallet)),
  };
}

test('loans and repayments through a wallet leave net worth unchanged on every date', () => {
  fc.assert(
    fc.property(debtArbitrary, movementsArbitrary, dateArbitrary, (debt, movements, date) => {
      expect(getTotal(createDebtAccount(debt, movements, 'bank'), date)).toBe(OPENING_MINOR);
    }),
    PARAMETERS,
  );
});

test('loans and repayments are neither spending nor income', () => {
  fc.assert(
    fc.property(debtArbitrary, movementsArbitrary, (debt, movements) => {
      expect(getRangeTotals(createDebtAccount(debt, movements, 'bank').getData(), ALL_TIME)).toMatchObject({
        spentMinor: 0,
        incomeMinor: 0,
      });
    }),
    PARAMETERS,
  );
});

test('a debt with no wallet changes net worth by its balance on that date', () => {
  fc.assert(
    fc.property(debtArbitrary, movementsArbitrary, dateArbitrary, (debt, movements, date) => {
      const changeMinor = sumBy(
        movements.filter((movement) => movement.date <= date),
        ({ isIncrease, amountMinor }) => (isIncrease === (debt.direction === 'owedToMe') ? amountMinor : -amountMinor),
      );

      expect(getTotal(createDebtAccount(debt, movements), date)).toBe(OPENING_MINOR + changeMinor);
    }),
    PARAMETERS,
  );
});

test('editing or deleting a loan transaction leaves net worth unchanged', () => {
  const editArbitrary = fc.record({ amountMinor: amountArbitrary, deleted: fc.boolean() });
  fc.assert(
    fc.property(debtArbitrary, movementsArbitrary, editArbitrary, (debt, movements, edit) => {
      const account = createDebtAccount(debt, movements, 'bank');
      const transaction = account.getData().transactions[0]!.records[0]!;

      account.commitChanges([{ collection: 'transactions', record: { ...transaction, ...edit } }], TEST_NOW);

      expect(getTotal(account)).toBe(OPENING_MINOR);
    }),
    PARAMETERS,
  );
});

test('goal earmarks and transfers leave net worth unchanged on every date', () => {
  fc.assert(
    fc.property(movementsArbitrary, fc.constantFrom('bank', undefined), dateArbitrary, (movements, walletId, date) => {
      const account = addMovements(
        createAccount('EGP', { goals: [buildTestGoal()] }),
        buildTestGoal(),
        movements,
        walletId,
      );

      expect(getTotal(account, date)).toBe(OPENING_MINOR);
    }),
    PARAMETERS,
  );
});

test('contributions and the payout leave net worth unchanged on every date', () => {
  fc.assert(
    fc.property(circleArbitrary, fc.nat(13), dateArbitrary, (circle, settledCount, date) => {
      expect(getTotal(createCircleAccount(circle, settledCount), date)).toBe(OPENING_MINOR);
    }),
    PARAMETERS,
  );
});

test('a completed circle returns every contribution and adds no income', () => {
  fc.assert(
    fc.property(circleArbitrary, (circle) => {
      expect(getLedgerFigures(createCircleAccount(circle).getData())).toMatchObject({
        totals: { incomeMinor: 0 },
        balances: [OPENING_MINOR, 0],
      });
    }),
    PARAMETERS,
  );
});

test('deleting a debt changes no balance, spending or income', () => {
  fc.assert(
    fc.property(debtArbitrary, movementsArbitrary, (debt, movements) => {
      const account = createDebtAccount(debt, movements, 'bank');
      const expected = getLedgerFigures(account.getData());

      account.commitChanges(planDeletePlan(account.getData(), 'debts', debt.id), TEST_NOW);

      expect(getLedgerFigures(account.getData())).toEqual(expected);
    }),
    PARAMETERS,
  );
});
