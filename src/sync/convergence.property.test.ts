import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import { isNewerRecord, MAX_CLOCK_SKEW_MS, type Transaction } from '@safi/core/records';
import { getPropertyParameters, TEST_NOW } from '@safi/core/testing';
import fc from 'fast-check';

import {
  buildTransactionChange,
  createTestServer,
  flushPromises,
  getData,
  listServerTransactions,
  startTestPhone,
  type TestPhone,
} from '~/test/sync/testPhone';

const DEVICE_IDS = ['phoneA', 'phoneB', 'phoneC'];

const editArbitrary = fc.record({
  id: fc.nat(11).map((index) => `row${index}`),
  amountMinor: fc.integer({ min: 1, max: 100_000 }),
  localDate: fc.constantFrom('2026-11-30', '2026-12-15', '2027-01-01'),
  deleted: fc.constantFrom(false, false, false, true),
});

const actionArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constant('edit'), edits: fc.array(editArbitrary, { maxLength: 3 }) }) },
  fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant('dropAcknowledgements'), dropsAcknowledgements: fc.boolean() }),
  fc.record({ type: fc.constant('skewClock'), offsetMs: fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS }) }),
  fc.record({ type: fc.constant('wait'), durationMs: fc.nat(10 * MINUTE_MS) }),
  fc.record({ type: fc.constant('killStorage'), writeCount: fc.nat(6) }),
  { weight: 2, arbitrary: fc.record({ type: fc.constant('restart') }) },
);
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const stepsArbitrary = fc.array(fc.tuple(fc.nat(DEVICE_IDS.length - 1), actionArbitrary), {
  maxLength: 120,
  size: 'max',
});

function listAllVersions(phone: TestPhone) {
  return getData(phone.store).transactions.flatMap(({ records, deletedRecords }) => [...records, ...deletedRecords]);
}

function getNewestById(versions: readonly Transaction[]) {
  const newestById: Record<string, Transaction> = {};
  for (const version of versions) {
    const newest = newestById[version.id];
    if (!newest || isNewerRecord(version, newest)) newestById[version.id] = version;
  }
  return newestById;
}

function performAction(phone: TestPhone, action: Action, maxClockLeadMs: number) {
  switch (action.type) {
    case 'edit':
      // It does not wait for the push, so the next action overlaps it. After `killStorage` it may reject.
      return Promise.allSettled([phone.store.commitChanges(action.edits.map(buildTransactionChange))]);
    case 'setOnline':
      return phone.setOnline(action.isOnline);
    case 'dropAcknowledgements':
      return phone.remoteStore.setConnection({ dropsAcknowledgements: action.dropsAcknowledgements });
    case 'skewClock':
      return phone.clock.setNow(Date.now() + Math.min(action.offsetMs, maxClockLeadMs));
    case 'wait':
      return jest.advanceTimersByTimeAsync(action.durationMs);
    case 'killStorage':
      return phone.storage.killAfterWrites(action.writeCount);
    case 'restart':
      return phone.restartApp();
  }
}

async function endAllFaults(phone: TestPhone) {
  phone.remoteStore.setConnection({ dropsAcknowledgements: false });
  await phone.setOnline(true);
  await phone.restartApp();
}

/** Returns the phones once every fault has ended. No clock gets further ahead than `maxClockLeadMs`. */
async function runSteps(steps: readonly [number, Action][], maxClockLeadMs: number) {
  jest.useFakeTimers({ now: TEST_NOW });
  const server = createTestServer();
  const phones: TestPhone[] = [];
  for (const deviceId of DEVICE_IDS) phones.push(await startTestPhone(server, deviceId));
  const shownVersions: Transaction[] = [];

  for (const [phoneIndex, action] of steps) {
    await performAction(phones[phoneIndex]!, action, maxClockLeadMs);
    shownVersions.push(...phones.flatMap(listAllVersions));
  }
  for (const phone of phones) await endAllFaults(phone);
  await flushPromises();
  return { serverVersions: new Set(listServerTransactions(server)), phones, shownVersions };
}

function expectSyncedPhones(phones: readonly TestPhone[], serverVersions: ReadonlySet<Transaction>) {
  for (const phone of phones) {
    expect(new Set(listAllVersions(phone))).toEqual(serverVersions);
    expect(phone.getState().unsyncedCount).toBe(0);
  }
}

test('three phones end with the newest version of every record that any of them ever showed', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { serverVersions, phones, shownVersions } = await runSteps(steps, MAX_CLOCK_SKEW_MS - MINUTE_MS);

    expect(serverVersions).toEqual(new Set(Object.values(getNewestById(shownVersions))));
    expectSyncedPhones(phones, serverVersions);
  });

  await fc.assert(property, getPropertyParameters(60));
});

test('three phones upload every record and agree when their clocks are days ahead', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { serverVersions, phones, shownVersions } = await runSteps(steps, Infinity);

    expect(serverVersions.size).toBe(Object.keys(getNewestById(shownVersions)).length);
    expectSyncedPhones(phones, serverVersions);
  });

  await fc.assert(property, getPropertyParameters(60));
});
