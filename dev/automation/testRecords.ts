import type { Instant } from '@safi/core/calendar';
import { createMemoryAccount, type MemoryAccount } from '@safi/core/ledger';
import { getPersonalLedgerId, type RecordChange, type StoredRecord } from '@safi/core/records';
import { TEST_LEDGER_ID, TEST_USER_ID, type TestRecords } from '@safi/core/testing';

/** Returns an account that holds `changes`, each committed at `now`. */
export function loadAccount(userId: string, changes: readonly RecordChange[], now: Instant): MemoryAccount {
  const account = createMemoryAccount(userId);
  account.commitChanges(changes, now);
  return account;
}

/** Validates `records` and gives them to `userId`: its ids replace `TEST_USER_ID` and `TEST_LEDGER_ID`. */
export function buildStoredRecords(records: TestRecords, userId: string, now: Instant): StoredRecord[] {
  function replaceTestId(_key: string, value: unknown): unknown {
    if (value === TEST_USER_ID) return userId;
    return value === TEST_LEDGER_ID ? getPersonalLedgerId(userId) : value;
  }
  const changes = Object.entries(records).flatMap(([collection, drafts]) =>
    drafts.map((record) => ({ collection, record })),
  );
  return loadAccount(userId, JSON.parse(JSON.stringify(changes, replaceTestId)) as RecordChange[], now).getRecords();
}
