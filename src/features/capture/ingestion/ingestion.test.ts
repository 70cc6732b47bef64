import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { ALERTS_PER_COMMIT, listWaitingCaptures } from '@safi/core/capture';
import { buildTestWallet, TEST_NOW, TEST_USER_ID } from '@safi/core/testing';

import type { RecordStore } from '@/storage/recordStore';
import { createFakeBankCapture } from '~/dev/fakes/fakeBankCapture';
import { createFakeClock } from '~/dev/fakes/fakeClock';
import { getData, openTestStore, reopenStore } from '~/test/sync/testPhone';
import { buildMessageFilters } from './buildMessageFilters';
import { captureChoices } from './captureChoices';
import { drainQueue } from './drainQueue';
import { findPastTexts } from './pastTexts';
import { scanRecentTexts } from './scanRecentTexts';

const CHOICES = { smsEnabledAt: TEST_NOW - 10 * DAY_MS, packageNames: [] };
const SETTINGS = {
  accountId: TEST_USER_ID,
  banner: { title: 'Caught', body: '', url: 'safi://inbox', channelName: 'Bank texts' },
  ...buildMessageFilters({ platform: 'android', country: 'EG', wallets: [], choices: CHOICES }),
};
const ONE_TIME_CODE = { sender: 'CIB', text: 'Your OTP for a payment of EGP 90.00 is 482913. Do not share it.' };

/** Message `index` arrived `index` hours ago. */
function buildMessage(index = 0) {
  const text = `Your card 4417 was charged EGP ${100 + index}.00 at UBER`;
  return { sender: 'CIB', text, receivedAt: TEST_NOW - index * HOUR_MS };
}

function buildMessages(count: number) {
  return Array.from({ length: count }, (_, index) => buildMessage(index));
}

function listCaptures(store: RecordStore) {
  return getData(store).captures.flatMap(({ records }) => records);
}

async function openPhone() {
  const { store, storage } = await openTestStore();
  const clock = createFakeClock(() => TEST_NOW);
  const bankCapture = createFakeBankCapture('android', clock);
  const context = { store, clock };
  bankCapture.smsPermission.setPermission('granted');
  await bankCapture.saveSettings(SETTINGS);
  await captureChoices.updateValue(storage, TEST_USER_ID, () => CHOICES);

  return {
    store,
    storage,
    context,
    bankCapture,
    drainQueue: () => drainQueue(context, bankCapture.queue),
    scanInbox: () => scanRecentTexts(context, bankCapture.sms!, storage),
    findTexts: (options = {}) =>
      findPastTexts(bankCapture.sms!, { since: 0, alertContext: { country: 'EG' }, ...options }),
    listEntryIds: (accountId = TEST_USER_ID) => bankCapture.queue.listEntryIds(accountId),
    async restartAndDrain() {
      storage.clearFailures();
      const restartedStore = await reopenStore(storage);
      await drainQueue({ store: restartedStore, clock }, bankCapture.queue);
      return restartedStore;
    },
  };
}

describe('drainQueue', () => {
  test('ingests a queue of 600 entries and empties it', async () => {
    const phone = await openPhone();
    buildMessages(600).forEach(phone.bankCapture.receiveMessage);

    await phone.drainQueue();

    expect(listCaptures(phone.store)).toHaveLength(600);
    expect(await phone.listEntryIds()).toEqual([]);
  });

  test('ingests each message once after a kill at any write', async () => {
    const messages = buildMessages(ALERTS_PER_COMMIT + 2);
    for (let writeCount = 0, isComplete = false; !isComplete; writeCount += 1) {
      const phone = await openPhone();
      messages.forEach(phone.bankCapture.receiveMessage);
      phone.storage.killAfterWrites(writeCount);
      isComplete = (await phone.drainQueue()).failedCount === 0;

      expect(listCaptures(await phone.restartAndDrain())).toHaveLength(messages.length);
    }
  });

  test('ingests a message once after a kill between the commit and the acknowledgement', async () => {
    const phone = await openPhone();
    phone.bankCapture.receiveMessage(buildMessage());
    jest.spyOn(phone.bankCapture.queue, 'deleteEntries').mockRejectedValueOnce(new Error('killed'));
    await expect(phone.drainQueue()).rejects.toThrow('killed');

    expect(listCaptures(await phone.restartAndDrain())).toHaveLength(1);
  });

  test('keeps and counts an entry whose commit fails', async () => {
    const phone = await openPhone();
    phone.bankCapture.receiveMessage(buildMessage());
    phone.storage.killAfterWrites(0);

    expect(await phone.drainQueue()).toEqual({ failedCount: 1 });
    expect(await phone.listEntryIds()).toHaveLength(1);
  });

  test.each([
    ['an unreadable file', ''],
    ['truncated JSON', '{"channel":"sms","text":"Your ca'],
    ['an unknown format', '{"version":2}'],
    ['a message that cannot be committed', JSON.stringify({ ...buildMessage(), channel: 'sms', receivedAt: 9e15 })],
  ])('keeps %s and files the entries after it', async (_name, content) => {
    const phone = await openPhone();
    const entryId = phone.bankCapture.queue.addEntry(TEST_USER_ID, content);
    phone.bankCapture.receiveMessage(buildMessage());

    await phone.drainQueue();

    expect(listCaptures(phone.store)).toHaveLength(1);
    expect(await phone.listEntryIds()).toEqual([entryId]);
  });

  test.each([
    [300, 1],
    [3000, 1],
    [20_000, 2],
  ])('two automation runs with one text, %i ms apart, give %i captures', async (gapMs, expectedCount) => {
    const phone = await openPhone();
    for (const offsetMs of [0, gapMs]) {
      phone.bankCapture.receiveMessage({
        ...buildMessage(),
        sentAt: undefined,
        receivedAt: TEST_NOW + 4000 + offsetMs,
      });
      await phone.drainQueue();
    }

    expect(listCaptures(phone.store)).toHaveLength(expectedCount);
  });

  test('routes a text from +201001234567 to the wallet that lists 01001234567', async () => {
    const phone = await openPhone();
    const wallet = buildTestWallet({ id: 'listed', senderPatterns: ['01001234567'] });
    await phone.store.commitChanges([{ collection: 'wallets', record: wallet }]);
    const filters = buildMessageFilters({ platform: 'android', country: 'EG', wallets: [wallet], choices: CHOICES });
    await phone.bankCapture.saveSettings({ ...SETTINGS, ...filters });
    phone.bankCapture.receiveMessage({ ...buildMessage(), sender: '+201001234567' });

    await phone.drainQueue();

    expect(listCaptures(phone.store)).toMatchObject([{ walletId: 'listed' }]);
  });

  test('deletes a one-time code without storing it', async () => {
    const phone = await openPhone();
    phone.bankCapture.receiveMessage(ONE_TIME_CODE);

    await phone.drainQueue();

    expect(await phone.listEntryIds()).toEqual([]);
    expect(JSON.stringify(phone.storage.getEntries())).not.toContain('482913');
  });

  test("leaves another account's queue alone", async () => {
    const phone = await openPhone();
    await phone.bankCapture.saveSettings({ ...SETTINGS, accountId: 'otherUser' });
    phone.bankCapture.receiveMessage(buildMessage());

    await phone.drainQueue();

    expect(listCaptures(phone.store)).toEqual([]);
    expect(await phone.listEntryIds('otherUser')).toHaveLength(1);
  });

  test.each([
    ['uses the sending time of a delayed message', TEST_NOW - 3 * HOUR_MS, TEST_NOW - 3 * HOUR_MS],
    ['ignores a sending time in the future', TEST_NOW + 2 * HOUR_MS, TEST_NOW],
    ['ignores a sending time of 0', 0, TEST_NOW],
  ])('%s', async (_name, sentAt, expectedInstant) => {
    const phone = await openPhone();
    phone.bankCapture.receiveMessage({ ...buildMessage(), sentAt });

    await phone.drainQueue();

    expect(listCaptures(phone.store)).toMatchObject([{ receivedAt: expectedInstant }]);
  });
});

describe('scanRecentTexts', () => {
  test('ingests a text that the receiver missed', async () => {
    const phone = await openPhone();
    phone.bankCapture.addInboxMessages([buildMessage(48)]);

    await phone.scanInbox();

    expect(listCaptures(phone.store)).toHaveLength(1);
  });

  test("ingests a bank's RCS message", async () => {
    const phone = await openPhone();
    phone.bankCapture.addRcsMessage(buildMessage(2));

    await phone.scanInbox();

    expect(listCaptures(phone.store)).toHaveLength(1);
  });

  test('reads the texts of a phone that refuses the RCS query', async () => {
    const phone = await openPhone();
    jest.spyOn(phone.bankCapture.sms!, 'readRcsPage').mockRejectedValue(new Error('no such column'));
    phone.bankCapture.addInboxMessages([buildMessage(2)]);

    await phone.scanInbox();

    expect(listCaptures(phone.store)).toHaveLength(1);
  });

  test.each([3, 20, 72])(
    'counts once a text that was %i hours late, and has no sending time in the inbox',
    async (hourCount) => {
      const phone = await openPhone();
      const message = { ...buildMessage(), channel: 'sms', sentAt: TEST_NOW - hourCount * HOUR_MS };
      phone.bankCapture.queue.addEntry(TEST_USER_ID, JSON.stringify(message));
      phone.bankCapture.addInboxMessages([{ ...buildMessage(), sentAt: 0, receivedAt: TEST_NOW + 800 }]);
      await phone.drainQueue();

      await phone.scanInbox();

      expect(listWaitingCaptures(getData(phone.store))).toHaveLength(1);
    },
  );

  test('reads no text from before the consent', async () => {
    const phone = await openPhone();
    phone.bankCapture.addInboxMessages([{ ...buildMessage(), receivedAt: CHOICES.smsEnabledAt - 1 }]);

    await phone.scanInbox();

    expect(listCaptures(phone.store)).toEqual([]);
  });

  test.each([0, 1500])('adds no second text when the inbox time differs from the queue by %i ms', async (offsetMs) => {
    const phone = await openPhone();
    phone.bankCapture.queue.addEntry(TEST_USER_ID, JSON.stringify({ ...buildMessage(), channel: 'sms' }));
    phone.bankCapture.addInboxMessages([{ ...buildMessage(), receivedAt: TEST_NOW + offsetMs }]);
    await phone.drainQueue();

    await phone.scanInbox();

    expect(listWaitingCaptures(getData(phone.store))).toHaveLength(1);
  });

  test('finds a text that the inbox shows three hours late', async () => {
    const phone = await openPhone();
    await phone.scanInbox();
    phone.bankCapture.addInboxMessages([buildMessage(3)]);

    await phone.scanInbox();

    expect(listCaptures(phone.store)).toHaveLength(1);
  });

  test('finds a text that arrived after a scan with the clock a year ahead', async () => {
    const phone = await openPhone();
    phone.context.clock.setNow(TEST_NOW + 365 * DAY_MS);
    await phone.scanInbox();
    phone.context.clock.setNow(TEST_NOW);
    phone.bankCapture.addInboxMessages([buildMessage(72)]);

    await phone.scanInbox();

    expect(listCaptures(phone.store)).toHaveLength(1);
  });

  test('finds a text that arrived after consent was given with the clock a year ahead', async () => {
    const phone = await openPhone();
    const choices = { ...CHOICES, smsEnabledAt: TEST_NOW + 365 * DAY_MS };
    await captureChoices.updateValue(phone.storage, TEST_USER_ID, () => choices);
    await phone.scanInbox();
    phone.context.clock.setNow(TEST_NOW + DAY_MS);
    phone.bankCapture.addInboxMessages([{ ...buildMessage(), receivedAt: TEST_NOW + HOUR_MS }]);

    await phone.scanInbox();

    expect(listCaptures(phone.store)).toHaveLength(1);
  });

  test('scans the same period again after a failed commit', async () => {
    const phone = await openPhone();
    phone.bankCapture.addInboxMessages([buildMessage(72)]);
    phone.storage.failAfterWrites(0);
    await expect(phone.scanInbox()).rejects.toThrow();

    await phone.scanInbox();

    expect(listCaptures(phone.store)).toHaveLength(1);
  });
});

describe('past texts', () => {
  test('finds bank texts only', async () => {
    const phone = await openPhone();
    const personalText = { sender: '+201001234567', text: 'I paid EGP 300 for dinner' };
    phone.bankCapture.addInboxMessages([ONE_TIME_CODE, buildMessage(), personalText]);

    expect(await phone.findTexts()).toMatchObject([{ rawText: buildMessage().text }]);
  });

  test('reports progress after each page', async () => {
    const phone = await openPhone();
    const onProgress = jest.fn();
    phone.bankCapture.addInboxMessages(buildMessages(2 * ALERTS_PER_COMMIT));

    await phone.findTexts({ onProgress });

    expect(onProgress.mock.calls.map(([{ ratio }]) => ratio)).toEqual([0.5, 1]);
  });

  test('stops at the page where it is aborted', async () => {
    const phone = await openPhone();
    const controller = new AbortController();
    phone.bankCapture.addInboxMessages(buildMessages(2 * ALERTS_PER_COMMIT));

    const captures = await phone.findTexts({ signal: controller.signal, onProgress: () => controller.abort() });

    expect(captures).toHaveLength(ALERTS_PER_COMMIT);
  });
});
