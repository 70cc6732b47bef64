import { addMonths, DAY_MS, getDayOfMonth, getLocalDate } from '@safi/core/calendar';
import { createMemoryAccount, planNewAccount, type MemoryAccount, type NewAccount } from '@safi/core/ledger';
import type { Bill } from '@safi/core/plans';
import {
  getPersonalLedgerId,
  type AccountData,
  type Budget,
  type Circle,
  type CollectionName,
  type Debt,
  type Draft,
  type Goal,
  type InstallmentPlan,
  type PlanEntry,
  type Rate,
  type RecordChange,
  type RecordOf,
  type RecurringRule,
  type RuleTemplate,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

export const TEST_USER_ID = 'user1';
export const TEST_LEDGER_ID = getPersonalLedgerId(TEST_USER_ID);
export const TEST_TIME_ZONE = 'Africa/Cairo';
/** 12:00 on 15 January 2027 in Cairo. */
export const TEST_NOW = Date.parse('2027-01-15T10:00:00Z');
export const TEST_PRO_ENTITLEMENT = { id: TEST_USER_ID, plan: 'pro', proExpiresAt: TEST_NOW + 365 * DAY_MS } as const;

export type TestRecords = { [Name in CollectionName]?: readonly Draft<RecordOf<Name>>[] };

let transactionCount = 0;

/** An EGP bank wallet with the id `bank`, opened at the epoch with a balance of 0. */
export function buildTestWallet(overrides: Partial<Wallet> = {}): Draft<Wallet> {
  return {
    id: 'bank',
    ledgerId: TEST_LEDGER_ID,
    name: 'Bank',
    type: 'bank',
    currency: 'EGP',
    openingBalanceMinor: 0,
    openingBalanceAt: 0,
    senderPatterns: [],
    last4: [],
    archived: false,
    ...overrides,
  };
}

/** An EGP 100 food expense from the wallet `bank`. `occurredAt` and `localDate` each default from the other. */
export function buildTestTransaction(overrides: Partial<Transaction> = {}): Draft<Transaction> {
  transactionCount += 1;
  const occurredAt =
    overrides.occurredAt ?? (overrides.localDate ? Date.parse(`${overrides.localDate}T10:00:00Z`) : TEST_NOW);
  return {
    id: `transaction${transactionCount}`,
    ledgerId: TEST_LEDGER_ID,
    walletId: 'bank',
    type: 'expense',
    direction: 'debit',
    amountMinor: 10_000,
    currency: 'EGP',
    categoryId: 'food',
    occurredAt,
    localDate: getLocalDate(occurredAt, TEST_TIME_ZONE),
    source: 'manual',
    ...overrides,
  };
}

/** One charge a month by Shahid for each of `amountsMinor`. The last is on 10 January 2027. */
export function buildMonthlyCharges(
  amountsMinor: readonly number[],
  overrides: Partial<Transaction> = {},
): Draft<Transaction>[] {
  return amountsMinor.map((amountMinor, index) => {
    const localDate = addMonths('2027-01-10', index + 1 - amountsMinor.length);
    return buildTestTransaction({ merchant: 'Shahid', amountMinor, localDate, ...overrides });
  });
}

/** The user's rate of EGP 50 for one USD on 1 January 2027. */
export function buildTestRate(overrides: Partial<Rate> = {}): Draft<Rate> {
  const rate = { asset: 'USD', currency: 'EGP', price: '50', date: '2027-01-01', ...overrides };
  return { id: [rate.asset, rate.currency, rate.date].join('_'), ledgerId: TEST_LEDGER_ID, source: 'user', ...rate };
}

/** An EGP 3,000 monthly target from 1 January 2027. With a `categoryId` it is that category's limit. */
export function buildTestBudget(overrides: Partial<Budget> = {}): Draft<Budget> {
  const { categoryId = 'target', startDate = '2027-01-01' } = overrides;
  return {
    id: `${categoryId}_${startDate}`,
    ledgerId: TEST_LEDGER_ID,
    monthlyLimitMinor: 300_000,
    currency: 'EGP',
    startDate,
    ...overrides,
  };
}

/** An EGP 500 recurring bill that is due on 20 January 2027. */
export function buildTestBill(overrides: Partial<Bill> = {}): Bill {
  const { amountMinor = 50_000 } = overrides;
  return {
    kind: 'rule',
    sourceId: 'internet',
    name: 'Internet',
    categoryId: 'bills',
    dueDate: '2027-01-20',
    amountMinor,
    currency: 'EGP',
    ledgerMinor: amountMinor,
    ...overrides,
  };
}

/** Rent of EGP 4,500 from the wallet `bank`, monthly from 1 February 2027. */
export function buildTestRule(
  overrides: Partial<RecurringRule> = {},
  template: Partial<RuleTemplate> = {},
): Draft<RecurringRule> {
  const { startDate = '2027-02-01' } = overrides;
  return {
    id: 'rent',
    ledgerId: TEST_LEDGER_ID,
    name: 'Rent',
    template: {
      kind: 'expense',
      amountMinor: 450_000,
      currency: 'EGP',
      categoryId: 'housing',
      walletId: 'bank',
      ...template,
    },
    frequency: 'monthly',
    interval: 1,
    startDate,
    anchorDay: getDayOfMonth(startDate),
    nextDate: startDate,
    skippedDates: [],
    status: 'active',
    editedAt: 0,
    ...overrides,
  };
}

/** An EGP 1,000 phone with no purchase, in 12 payments from the wallet `bank` from 1 February 2027. */
export function buildTestInstallmentPlan(overrides: Partial<InstallmentPlan> = {}): Draft<InstallmentPlan> {
  const { startDate = '2027-02-01' } = overrides;
  return {
    id: 'phonePlan',
    ledgerId: TEST_LEDGER_ID,
    name: 'Phone',
    principalMinor: 100_000,
    currency: 'EGP',
    categoryId: 'shopping',
    feeMinor: 0,
    walletId: 'bank',
    paymentCount: 12,
    priorPaymentCount: 0,
    startDate,
    anchorDay: getDayOfMonth(startDate),
    ...overrides,
  };
}

/** A free Egyptian account, created at the epoch, that holds `records`. */
export function createTestAccount(records: TestRecords = {}, overrides: Partial<NewAccount> = {}): MemoryAccount {
  const newAccount: NewAccount = {
    userId: TEST_USER_ID,
    email: 'mona@example.com',
    displayName: 'Mona',
    language: 'en',
    country: 'EG',
    currency: 'EGP',
    timeZone: TEST_TIME_ZONE,
    monthStartDay: 1,
    ...overrides,
  };
  const changes = Object.entries(records).flatMap(([collection, drafts]) =>
    drafts.map((record) => ({ collection, record }) as RecordChange),
  );
  const account = createMemoryAccount(newAccount.userId);
  account.commitChanges([...planNewAccount(newAccount, 0), ...changes], TEST_NOW);
  return account;
}

export function buildTestData(records: TestRecords = {}, overrides: Partial<NewAccount> = {}): AccountData {
  return createTestAccount(records, overrides).getData();
}

const TEST_PLAN_FIELDS = { ledgerId: TEST_LEDGER_ID, currency: 'EGP', createdAt: TEST_NOW };

/** An EGP 40,000 goal with the id `goal` and no due date. */
export function buildTestGoal(overrides: Partial<Goal> = {}): Draft<Goal> {
  return {
    ...TEST_PLAN_FIELDS,
    id: 'goal',
    name: 'Trip',
    targetMinor: 40_000_00,
    icon: 'plane',
    tint: 'teal',
    ...overrides,
  };
}

/** A debt with the id `debt` that Karim owes the user. It has no amount until it has a movement. */
export function buildTestDebt(overrides: Partial<Debt> = {}): Draft<Debt> {
  return { ...TEST_PLAN_FIELDS, id: 'debt', name: 'Karim', direction: 'owedToMe', ...overrides };
}

export function buildTestPlanEntry(
  fields: Pick<PlanEntry, 'planId' | 'amountMinor'> & Partial<PlanEntry>,
): Draft<PlanEntry> {
  return { id: `${fields.planId}-${fields.amountMinor}`, ledgerId: TEST_LEDGER_ID, occurredAt: TEST_NOW, ...fields };
}

/** A circle with the id `circle`: 10 months of EGP 1,500 from 15 January 2027, collected in month 3. */
export function buildTestCircle(overrides: Partial<Circle> = {}): Draft<Circle> {
  return {
    ...TEST_PLAN_FIELDS,
    id: 'circle',
    name: 'Family',
    memberCount: 10,
    memberNames: [],
    contributionMinor: 1_500_00,
    startDate: '2027-01-15',
    payoutMonth: 3,
    skipsOwnContribution: false,
    priorPaymentCount: 0,
    hasPriorPayout: false,
    walletId: 'bank',
    ...overrides,
  };
}
