import type { Instant } from '@safi/core/calendar';
import type { BannerRule } from '@safi/core/capture';
import { z } from 'zod';

import type { PermissionControl } from './permission';
import type { Subscribe } from './subscription';

/** Native code admits a message that has both an admitted sender and a keyword. Every value is normalized. */
export interface MessageFilter {
  senders: string[];
  /** Anchored regular expressions for other admitted senders. Their messages show no banner. */
  senderPatterns: string[];
  keywords: string[];
  bannerRule: BannerRule;
}

export interface CaptureSettings {
  /** The account whose queue receives new messages. */
  accountId: string;
  smsFilter: MessageFilter;
  /** On Android, the sender of a notification is its package. */
  notificationFilter: MessageFilter;
  banner: { title: string; body: string; url: string; channelName: string };
}

/** The JSON content of an entry. */
export const nativeMessageSchema = z.object({
  /** An `emptyRun` says that an automation passed no text. */
  channel: z.enum(['sms', 'notification', 'applePay', 'emptyRun', 'test']),
  /** For `applePay`, the card. */
  sender: z.string(),
  /** For `applePay`, the merchant. */
  text: z.string(),
  amount: z.string().optional(),
  /** By the clock of the SMS centre or the sending app. 0 when unknown, and absent when an automation passed it. */
  sentAt: z.int().optional(),
  receivedAt: z.int().positive(),
});
export type NativeMessage = z.infer<typeof nativeMessageSchema>;

export interface InboxPage {
  /** The scanned messages that `smsFilter` admits. */
  entries: string[];
  /** The `afterId` of the next page. */
  lastId: number;
  scannedCount: number;
  remainingCount: number;
}

export interface SmsInbox extends PermissionControl {
  /** Scans at most `limit` messages that arrived at or after `since`, in the order of their ids. */
  readPage: (since: Instant, afterId: number, limit: number) => Promise<InboxPage>;
  /** `readPage` for businesses' RCS messages, which have their own ids. */
  readRcsPage: SmsInbox['readPage'];
}

export interface InstalledApp {
  packageName: string;
  label: string;
}

export interface NotificationAccess {
  isGranted: () => Promise<boolean>;
  /** Binds the listener if the system has left it unbound. Resolves to false when that fails. */
  connectListener: () => Promise<boolean>;
  /** There is no prompt: the user grants the access in the system settings. */
  openSettings: () => Promise<void>;
  listInstalledApps: () => Promise<InstalledApp[]>;
}

/** Each account has its own durable queue. An entry stays until it is deleted. */
export interface CaptureQueue {
  /** Oldest first. */
  listEntryIds: (accountId: string) => Promise<string[]>;
  /** Resolves to one string per id, which is empty for an unreadable entry. */
  readEntries: (accountId: string, entryIds: string[]) => Promise<string[]>;
  deleteEntries: (accountId: string, entryIds: string[]) => Promise<void>;
  deleteQueue: (accountId: string) => Promise<void>;
  /** Adds an entry of the `test` channel and shows a banner. Resolves to the entry id. */
  enqueueTest: (bannerTitle: string) => Promise<string>;
}

/** Names the queue of the texts that the iPhone shortcut found. `deleteQueue(accountId)` deletes it too. */
export function getPastTextQueueId(accountId: string): string {
  return `${accountId}/past`;
}

/** Catches bank texts while the app is closed. */
export interface BankCapture {
  saveSettings: (settings: CaptureSettings) => Promise<void>;
  /** Without settings, native code admits no message. */
  deleteSettings: () => Promise<void>;
  subscribeToArrivals: Subscribe<void>;
  queue: CaptureQueue;
  /** Absent on iOS, and in an Android build without the SMS permissions. */
  sms?: SmsInbox;
  /** Absent on iOS. */
  notificationAccess?: NotificationAccess;
  /** The iCloud link of a ready-made shortcut, if the build has one. */
  shortcutUrl?: string;
}
