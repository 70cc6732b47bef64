import { selectBackupRecords } from '@safi/core/backup';
import type { Capture, RecordChange } from '@safi/core/records';
import { TEST_NOW, TEST_USER_ID } from '@safi/core/testing';

import { buildServerRecord, createTestServer, flushPromises, getData, startTestPhone } from '~/test/sync/testPhone';

function buildText(overrides: Partial<Capture> = {}): RecordChange {
  const record = {
    id: 'text',
    channel: 'sms',
    rawText: 'I paid EGP 200 for dinner',
    sender: '+201001234567',
    receivedAt: TEST_NOW,
    confidence: 0,
    state: 'pending',
    countsTowardQuota: false,
    isSenderUnconfirmed: true,
  } as const;
  return { collection: 'captures', record: { ...record, ...overrides } };
}

async function receiveText() {
  const server = createTestServer();
  const phone = await startTestPhone(server);
  await phone.commitChanges([buildText()]);
  const listServerTexts = () => server.getRecords().filter(({ collection }) => collection === 'captures');
  return { server, phone, listServerTexts };
}

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

describe("an unconfirmed sender's text", () => {
  test('is not pushed, also after a restart', async () => {
    const { phone, listServerTexts } = await receiveText();

    await phone.restartApp();

    expect(listServerTexts()).toEqual([]);
  });

  test('is not counted as unsynced', async () => {
    const { phone } = await receiveText();

    expect(phone.getState().unsyncedCount).toBe(0);
  });

  test('survives a kill right after its commit point', async () => {
    const phone = await startTestPhone(createTestServer());
    phone.storage.killAfterWrites(1);
    await phone.commitChanges([buildText()]);

    await phone.restartApp();
    await phone.restartApp();

    expect(getData(phone.store).captures).toMatchObject([{ records: [{ id: 'text' }] }]);
  });

  test('is left out of a backup', async () => {
    const { phone } = await receiveText();

    const records = selectBackupRecords(phone.store.listRecords(), TEST_USER_ID);

    expect(records.map(({ collection }) => collection)).not.toContain('captures');
  });

  test('is left out of a backup when it came through the intake URL', () => {
    expect(selectBackupRecords([buildServerRecord(buildText())], TEST_USER_ID)).toEqual([]);
  });

  test('is not pushed when it is deleted', async () => {
    const { phone, listServerTexts } = await receiveText();

    await phone.commitChanges([buildText({ deleted: true, isSenderUnconfirmed: undefined })]);

    expect(listServerTexts()).toEqual([]);
  });

  test('is pushed once its sender is confirmed', async () => {
    const { phone, listServerTexts } = await receiveText();

    await phone.commitChanges([buildText({ isSenderUnconfirmed: undefined })]);

    expect(listServerTexts()).toHaveLength(1);
  });

  test('yields to the copy that another phone posted', async () => {
    const { server, phone } = await receiveText();

    server.writeRecords([buildServerRecord(buildText({ state: 'posted', isSenderUnconfirmed: undefined }), 1)]);
    await flushPromises();

    expect(getData(phone.store).captures).toMatchObject([{ records: [{ state: 'posted' }] }]);
  });

  test('is deleted on the server too when it came through the intake URL', async () => {
    const server = createTestServer([buildServerRecord(buildText())]);
    const phone = await startTestPhone(server);

    await phone.commitChanges([buildText({ deleted: true })]);

    expect(server.getRecords().find(({ record }) => record.id === 'text')?.record.deleted).toBe(true);
  });
});
