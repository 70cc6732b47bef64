import { getInstant, type Instant, type LocalDate } from '@safi/core/calendar';
import type { MemoryAccount } from '@safi/core/ledger';
import { planCatchUp } from '@safi/core/plans';
import type { RecurringRule, Transaction } from '@safi/core/records';

import { buildTestRule, buildTestWallet, createTestAccount, TEST_TIME_ZONE, type TestRecords } from './testRecords';

export const SAVINGS_TRANSFER = { kind: 'transfer', counterpartWalletId: 'savings' } as const;

/** Has `rule` and the wallets `bank` and `savings`. */
export function createRuleAccount(rule = buildTestRule(), records: TestRecords = {}): MemoryAccount {
  return createTestAccount({
    wallets: [buildTestWallet(), buildTestWallet({ id: 'savings' })],
    recurringRules: [rule],
    ...records,
  });
}

export function getNoon(date: LocalDate): Instant {
  return getInstant(date, '12:00', TEST_TIME_ZONE);
}

export function getRule(account: MemoryAccount): RecurringRule {
  return account.getData().recurringRules[0]!;
}

/** Newest first. */
export function listTransactions(account: MemoryAccount): Transaction[] {
  return account.getData().transactions.flatMap(({ records }) => records);
}

/** Oldest first. */
export function listDates(account: MemoryAccount): LocalDate[] {
  return listTransactions(account)
    .map(({ localDate }) => localDate)
    .reverse();
}

export function runCatchUp(account: MemoryAccount, date: LocalDate): void {
  account.commitChanges(planCatchUp(account.getData(), getNoon(date)), getNoon(date));
}
