import type { Instant } from '@safi/core/calendar';

import type { PermissionControl } from './permission';
import type { Subscribe } from './subscription';

/** Android lets the user mute each channel separately. */
export const NOTIFICATION_CHANNEL_IDS = ['captures', 'brief', 'budgets', 'reminders'] as const;
export type NotificationChannelId = (typeof NOTIFICATION_CHANNEL_IDS)[number];
export type NotificationChannelNames = Record<NotificationChannelId, string>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channelId: NotificationChannelId;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Must be in the future. Android may deliver up to an hour late. */
  deliverAt: Instant;
}

export interface PushService extends PermissionControl {
  /** Creates or renames the Android channels. Call it before any other method and after a language change. */
  configureChannels: (channelNames: NotificationChannelNames) => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** iOS keeps at most 64 scheduled notifications. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  getScheduledIds: () => Promise<string[]>;
  cancelNotification: (id: string) => Promise<void>;
  /** Cancels every scheduled notification and removes the delivered ones. */
  clearNotifications: () => Promise<void>;
  /** Returns, once, the `url` of the notification whose tap launched the app. */
  consumeInitialUrl: () => string | undefined;
  /** Reports the `url` of each notification that is tapped while the app runs. */
  subscribeToTaps: Subscribe<string>;
}
