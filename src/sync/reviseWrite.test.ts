import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import { TEST_NOW, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import {
  buildServerRecord,
  buildTransactionChange,
  buildTransactionChanges,
  createTestServer,
  flushPromises,
  listServerTransactions,
  listTransactions,
  startTestPhone,
} from '~/test/sync/testPhone';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

describe('a phone whose clock is 30 days ahead', () => {
  async function editOffline(changes = [buildTransactionChange({ id: 'coffee', note: 'fast clock' })]) {
    const server = createTestServer([
      buildServerRecord(buildTransactionChange({ id: 'coffee' }), TEST_NOW + 3 * MINUTE_MS),
    ]);
    const phone = await startTestPhone(server);
    await phone.setOnline(false);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    phone.clock.advanceTime(30 * DAY_MS);
    await phone.commitChanges(changes);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    return { server, phone };
  }

  test("uploads new records with the server's time of the edit", async () => {
    const { server, phone } = await editOffline(buildTransactionChanges(2));

    await phone.setOnline(true);

    const updatedAt = TEST_NOW + MINUTE_MS;
    expect(listServerTransactions(server)).toMatchObject([{ id: 'coffee' }, { updatedAt }, { updatedAt }]);
  });

  test('supersedes the copy that it edited, even when that one was dated a little ahead', async () => {
    const { server, phone } = await editOffline();

    await phone.setOnline(true);

    expect(listServerTransactions(server)).toMatchObject([{ note: 'fast clock' }]);
  });

  test("loses to another phone's later edit", async () => {
    const { server, phone } = await editOffline();
    server.writeRecords([buildServerRecord(buildTransactionChange({ id: 'coffee', note: 'later' }), Date.now())]);

    await phone.setOnline(true);
    await phone.restartApp();

    expect(listTransactions(phone.store)).toMatchObject([{ note: 'later' }]);
  });

  test('uploads its edit after the clock is corrected', async () => {
    const { server, phone } = await editOffline();
    phone.clock.advanceTime(-30 * DAY_MS);

    await phone.setOnline(true);

    expect(listServerTransactions(server)).toMatchObject([{ note: 'fast clock' }]);
  });
});

describe('an offline expense with a trip, when Pro lapses before it uploads', () => {
  function buildEntitlement(proExpiresAt: number) {
    return buildServerRecord({ collection: 'entitlements', record: { ...TEST_PRO_ENTITLEMENT, proExpiresAt } });
  }

  async function uploadAfterLapse() {
    const server = createTestServer([buildEntitlement(TEST_NOW + MINUTE_MS)]);
    const phone = await startTestPhone(server);
    await phone.setOnline(false);
    await phone.commitChanges([buildTransactionChange({ id: 'taxi', amountMinor: 9000, tripId: 'dubai' })]);
    await jest.advanceTimersByTimeAsync(DAY_MS);
    await phone.setOnline(true);
    return { server, phone };
  }

  test('syncs without the trip', async () => {
    const { server } = await uploadAfterLapse();

    expect(listServerTransactions(server)).toMatchObject([{ amountMinor: 9000, tripId: undefined }]);
  });

  test('leaves the outbox', async () => {
    const { phone } = await uploadAfterLapse();

    expect(phone.getState().unsyncedCount).toBe(0);
  });

  test('gets its trip back when Pro returns', async () => {
    const { server } = await uploadAfterLapse();

    server.writeRecords([buildEntitlement(TEST_NOW + 30 * DAY_MS)]);
    await flushPromises();

    expect(listServerTransactions(server)).toMatchObject([{ tripId: 'dubai' }]);
  });
});
