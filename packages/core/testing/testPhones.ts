import { HOUR_MS, type Instant } from '@safi/core/calendar';
import { planAutoPost, planIngestAlerts, planMergeOccurrences, type Alert } from '@safi/core/capture';
import { createMemoryAccount, type MemoryAccount } from '@safi/core/ledger';
import {
  COLLECTION_NAMES,
  type AccountData,
  type CollectionName,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';
import { planRepairs } from '@safi/core/repairs';

import { createTestInbox, getTestTotals, type TestInboxOptions } from './testInbox';
import { TEST_NOW, TEST_USER_ID } from './testRecords';

const ACTION_INTERVAL_MS = 1000;
const MAX_SYNC_ROUND_COUNT = 10;

export type TestPlanner = (data: AccountData, now: Instant) => RecordChange[];

export interface TestPhone extends Pick<MemoryAccount, 'getData' | 'getRecords' | 'findRecord'> {
  /** Commits offline, later than every action so far on any phone. */
  commitPlan: (plan: TestPlanner) => RecordChange[];
  receiveAlerts: (alerts: readonly Alert[]) => void;
  pushRecords: (collections?: readonly CollectionName[]) => void;
  /** Pulls, then does what the app does after a pull. Returns the repairs. */
  pullRecords: (collections?: readonly CollectionName[]) => RecordChange[];
  /** Forgets what the repairs have already checked. */
  restartApp: () => void;
  getTotals: () => Record<string, number>;
  listTransactions: () => Transaction[];
}

export interface TestNetwork {
  /** Returns a phone that holds what the server holds. */
  addPhone: () => TestPhone;
  /** Every phone pushes, then every phone pulls, until nothing changes. Throws when that does not end. */
  syncPhones: () => void;
  getNow: () => Instant;
}

function copyRecords(
  source: MemoryAccount,
  target: MemoryAccount,
  collections: readonly CollectionName[] = COLLECTION_NAMES,
): void {
  target.mergeRecords(source.getRecords().filter(({ collection }) => collections.includes(collection)));
}

/** The account of `createTestInbox` on a last-write-wins server, with no phone yet. */
export function createTestNetwork(options?: TestInboxOptions): TestNetwork {
  const server = createMemoryAccount(TEST_USER_ID);
  server.mergeRecords(createTestInbox(options).getRecords());
  const phones: TestPhone[] = [];
  let now = TEST_NOW + HOUR_MS;
  let changeCount = 0;

  function addPhone(): TestPhone {
    const deviceId = `phone${phones.length}`;
    const account = createMemoryAccount(TEST_USER_ID, deviceId);
    const { getData, getRecords, findRecord } = account;
    copyRecords(server, account);
    let repairedData: AccountData | undefined = getData();

    function commitPlan(plan: TestPlanner): RecordChange[] {
      now += ACTION_INTERVAL_MS;
      const changes = plan(getData(), now);
      account.commitChanges(changes, now);
      changeCount += changes.length;
      return changes;
    }

    function pullRecords(collections?: readonly CollectionName[]): RecordChange[] {
      copyRecords(server, account, collections);
      const repairs = commitPlan((data) => planRepairs(data, { now, findRecord, repairedData, deviceId }));
      repairedData = getData();
      commitPlan((data) => planAutoPost(data, now));
      commitPlan(planMergeOccurrences);
      return repairs;
    }

    const phone: TestPhone = {
      getData,
      getRecords,
      findRecord,
      commitPlan,
      receiveAlerts: (alerts) => void commitPlan((data) => planIngestAlerts(data, alerts, now).changes),
      pushRecords: (collections) => copyRecords(account, server, collections),
      pullRecords,
      restartApp: () => (repairedData = undefined),
      getTotals: () => getTestTotals(getData()),
      listTransactions: () => getData().transactions.flatMap(({ records }) => records),
    };
    phones.push(phone);
    return phone;
  }

  function syncPhones(): void {
    for (let roundIndex = 0; roundIndex < MAX_SYNC_ROUND_COUNT; roundIndex += 1) {
      changeCount = 0;
      for (const phone of phones) phone.pushRecords();
      for (const phone of phones) phone.pullRecords();
      if (changeCount === 0) return;
    }
    throw new Error(`the phones still write after ${MAX_SYNC_ROUND_COUNT} rounds of sync`);
  }

  return { addPhone, syncPhones, getNow: () => now };
}

export function createTwoPhones(options?: TestInboxOptions): TestNetwork & { first: TestPhone; second: TestPhone } {
  const network = createTestNetwork(options);
  return { ...network, first: network.addPhone(), second: network.addPhone() };
}
