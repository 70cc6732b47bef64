import { MINUTE_MS, type Instant } from '@safi/core/calendar';
import {
  listWaitingCaptures,
  planIngestAlerts,
  reviewCapture,
  type Alert,
  type AlertOutcome,
  type CaptureReview,
  type IngestOptions,
} from '@safi/core/capture';
import { calculateTotals, getWalletBalance, type MemoryAccount } from '@safi/core/ledger';
import type { AccountData, RecordChange, Transaction } from '@safi/core/records';

import { buildTestWallet, createTestAccount, TEST_NOW, TEST_PRO_ENTITLEMENT, type TestRecords } from './testRecords';

export const TEST_WALLETS = [
  buildTestWallet({ id: 'bank', name: 'Main', last4: ['2046', '7713'], senderPatterns: ['CIB'] }),
  buildTestWallet({
    id: 'card',
    name: 'Visa',
    type: 'card',
    cardKind: 'credit',
    last4: ['5590'],
    senderPatterns: ['CIB'],
  }),
  buildTestWallet({ id: 'savings', name: 'Savings', last4: ['3308'], senderPatterns: ['NBE'] }),
  buildTestWallet({ id: 'mobile', name: 'Vodafone Cash', type: 'mobile', senderPatterns: ['VF-Cash'] }),
];

export interface TestInboxOptions extends TestRecords {
  autoPost?: boolean;
  isPro?: boolean;
}

export interface TestInbox extends Pick<MemoryAccount, 'commitChanges' | 'getData' | 'getRecords'> {
  commitPlan: (plan: (data: AccountData, now: Instant) => RecordChange[], now?: Instant) => RecordChange[];
  /** Ingests the alerts one at a time, and returns their statuses. */
  receiveAlerts: (alerts: readonly Alert[], options?: IngestOptions) => AlertOutcome['status'][];
  /** `spent`, `income` and each wallet's balance by id, in pounds. Zeros and unknown balances are left out. */
  getTotals: () => Record<string, number>;
  /** Newest first. */
  listTransactions: () => Transaction[];
  /** Newest first. */
  listReviews: (now?: Instant) => CaptureReview[];
}

/** A text from CIB, received `minute` minutes after `TEST_NOW`. */
export function buildTestAlert(text: string, minute = 0, sender = 'CIB', channel: Alert['channel'] = 'sms'): Alert {
  return { text, sender, channel, receivedAt: TEST_NOW + Math.round(minute * MINUTE_MS) };
}

export function getTestTotals(data: AccountData): Record<string, number> {
  const { spentMinor, incomeMinor } = calculateTotals(
    data.transactions.flatMap(({ records }) => records),
    data.ledger.currency,
  );
  const balances = data.wallets.map((wallet) => [wallet.id, getWalletBalance(data, wallet) ?? 0] as const);
  const entries = [['spent', spentMinor] as const, ['income', incomeMinor] as const, ...balances];
  return Object.fromEntries(entries.filter(([, minor]) => minor !== 0).map(([name, minor]) => [name, minor / 100]));
}

/** By default a Pro account with auto-post on and `TEST_WALLETS`. */
export function createTestInbox({ autoPost = true, isPro = true, ...records }: TestInboxOptions = {}): TestInbox {
  const entitlements = isPro ? [TEST_PRO_ENTITLEMENT] : [];
  const { commitChanges, getData, getRecords } = createTestAccount(
    { wallets: TEST_WALLETS, entitlements, ...records },
    { displayName: 'Mona Adel' },
  );
  commitChanges([{ collection: 'users', record: { ...getData().profile, autoPost } }], TEST_NOW);

  function commitPlan(plan: (data: AccountData, now: Instant) => RecordChange[], now = TEST_NOW): RecordChange[] {
    const changes = plan(getData(), now);
    commitChanges(changes, now);
    return changes;
  }

  function receiveAlerts(alerts: readonly Alert[], options?: IngestOptions): AlertOutcome['status'][] {
    return alerts.flatMap((alert) => {
      const { changes, outcomes } = planIngestAlerts(getData(), [alert], alert.receivedAt, options);
      commitChanges(changes, alert.receivedAt);
      return outcomes.map(({ status }) => status);
    });
  }

  function listTransactions(): Transaction[] {
    return getData().transactions.flatMap((partition) => partition.records);
  }

  function listReviews(now = TEST_NOW): CaptureReview[] {
    const data = getData();
    return listWaitingCaptures(data).map((capture) => reviewCapture(data, capture, now));
  }

  return {
    commitChanges,
    getData,
    getRecords,
    commitPlan,
    receiveAlerts,
    getTotals: () => getTestTotals(getData()),
    listTransactions,
    listReviews,
  };
}

/** Returns an inbox that has received `alerts`. */
export function replayTestAlerts(alerts: readonly Alert[], options?: TestInboxOptions): TestInbox {
  const inbox = createTestInbox(options);
  inbox.receiveAlerts(alerts);
  return inbox;
}
