import type { Instant } from '@safi/core/calendar';

import {
  getPastTextQueueId,
  type BankCapture,
  type CaptureQueue,
  type CaptureSettings,
  type InboxPage,
  type InstalledApp,
  type NativeMessage,
} from '@/services/bankCapture';
import type { Clock } from '@/services/clock';
import type { DevicePlatform } from '@/services/deviceInfo';
import { createEmitter } from '@/services/subscription';
import { createFakeCaptureQueue, type FakeCaptureQueue } from './fakeCaptureQueue';
import { classifyMessage, type FilterResult } from './fakeMessageFilter';
import { createFakePermission, type FakePermission } from './fakePermission';

/** By default, an SMS that arrives now. */
type TestMessage = Pick<NativeMessage, 'sender' | 'text'> & Partial<NativeMessage>;

export interface FakeBankCapture extends BankCapture {
  queue: CaptureQueue & FakeCaptureQueue;
  smsPermission: FakePermission;
  installedApps: InstalledApp[];
  /** Opening the notification access settings sets it. */
  hasNotificationAccess: boolean;
  /** False when the system refuses to bind the listener. */
  canConnectListener: boolean;
  shownBannerTitles: string[];
  /** Acts as the SMS receiver, the notification listener and the App Intent do. */
  receiveMessage: (message: TestMessage) => void;
  /** Adds to the phone's SMS inbox with no broadcast, as for a past text or a force-stopped app. */
  addInboxMessages: (messages: TestMessage[]) => void;
  addRcsMessage: (message: TestMessage) => void;
  /** Acts as the "Save past text" intent does. */
  savePastText: (text: string, sentAt: Instant) => void;
}

export function createFakeBankCapture(platform: DevicePlatform, clock: Clock): FakeBankCapture {
  const queue = createFakeCaptureQueue();
  const arrivals = createEmitter<void>();
  const smsPermission = createFakePermission();
  let inbox: NativeMessage[] = [];
  const rcsInbox: NativeMessage[] = [];
  let settings: CaptureSettings | undefined;

  function completeMessage(message: TestMessage): NativeMessage {
    return { channel: 'sms', sentAt: platform === 'android' ? 0 : undefined, receivedAt: clock.getNow(), ...message };
  }

  function applyFilter({ channel, sender, text }: NativeMessage): FilterResult {
    if (!settings) return 'reject';
    if (channel === 'applePay' || channel === 'emptyRun') return 'enqueue';
    return classifyMessage(channel === 'sms' ? settings.smsFilter : settings.notificationFilter, sender, text);
  }

  function receiveMessage(testMessage: TestMessage): void {
    const isEmptyRun = platform === 'ios' && testMessage.text === '' && testMessage.channel !== 'applePay';
    const message = completeMessage(isEmptyRun ? { ...testMessage, channel: 'emptyRun' } : testMessage);
    if (message.channel === 'sms') inbox.push(message);
    const result = applyFilter(message);
    if (!settings || result === 'reject') return;
    queue.addEntry(settings.accountId, JSON.stringify(message));
    if (result === 'enqueueWithBanner') fake.shownBannerTitles.push(settings.banner.title);
    arrivals.emitEvent();
  }

  function savePastText(text: string, sentAt: Instant): void {
    const message = completeMessage({ sender: '', text, sentAt });
    if (!settings || applyFilter(message) === 'reject') return;
    queue.addEntry(getPastTextQueueId(settings.accountId), JSON.stringify(message));
  }

  function enqueueTest(bannerTitle: string): Promise<string> {
    if (!settings) return Promise.reject(new Error('saveSettings must be called before enqueueTest'));
    fake.shownBannerTitles.push(bannerTitle);
    const message = completeMessage({ channel: 'test', sender: '', text: '' });
    return Promise.resolve(queue.addEntry(settings.accountId, JSON.stringify(message)));
  }

  /** A message's id is its index plus 1. */
  function readPage(rows: NativeMessage[], since: Instant, afterId: number, limit: number): Promise<InboxPage> {
    if (!smsPermission.isGranted()) return Promise.reject(new Error('readPage requires the SMS permission'));
    const messages = rows.slice(afterId).filter(({ receivedAt }) => receivedAt >= since);
    const scanned = messages.slice(0, limit);
    const lastMessage = scanned.at(-1);
    return Promise.resolve({
      entries: scanned.filter((message) => applyFilter(message) !== 'reject').map((message) => JSON.stringify(message)),
      lastId: lastMessage ? rows.indexOf(lastMessage, afterId) + 1 : afterId,
      scannedCount: scanned.length,
      remainingCount: messages.length - scanned.length,
    });
  }

  const androidServices: Pick<BankCapture, 'sms' | 'notificationAccess'> = {
    sms: {
      ...smsPermission,
      readPage: (...range) => readPage(inbox, ...range),
      readRcsPage: (...range) => readPage(rcsInbox, ...range),
    },
    notificationAccess: {
      isGranted: () => Promise.resolve(fake.hasNotificationAccess),
      connectListener: () => Promise.resolve(fake.canConnectListener),
      openSettings: () => {
        fake.hasNotificationAccess = true;
        return Promise.resolve();
      },
      listInstalledApps: () => Promise.resolve(fake.installedApps),
    },
  };

  const fake: FakeBankCapture = {
    ...(platform === 'android' && androidServices),
    queue: { ...queue, enqueueTest },
    saveSettings: (nextSettings) => {
      settings = nextSettings;
      return Promise.resolve();
    },
    deleteSettings: () => {
      settings = undefined;
      return Promise.resolve();
    },
    subscribeToArrivals: arrivals.addListener,
    smsPermission,
    installedApps: [],
    hasNotificationAccess: false,
    canConnectListener: true,
    shownBannerTitles: [],
    savePastText,
    addRcsMessage: (message) => void rcsInbox.push(completeMessage(message)),
    receiveMessage,
    addInboxMessages: (messages) => {
      inbox = inbox.concat(messages.map(completeMessage));
    },
  };
  return fake;
}
