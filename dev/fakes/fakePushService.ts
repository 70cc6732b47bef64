import type { LocalNotification, PushService, ScheduledNotification } from '@/services/pushService';
import { createEmitter } from '@/services/subscription';
import { createFakePermission, type FakePermission } from './fakePermission';

const IOS_SCHEDULED_LIMIT = 64;

export interface FakePushService extends PushService, FakePermission {
  /** Every notification that was shown, oldest first. Nothing is shown without the permission. */
  shownNotifications: LocalNotification[];
  /** In delivery order. */
  getScheduledNotifications: () => ScheduledNotification[];
  /** Taps a shown or scheduled notification. */
  tapNotification: (id: string) => void;
  /** Simulates a cold start from a tap. Call it before the app starts. */
  setInitialUrl: (url: string) => void;
}

export function createFakePushService(): FakePushService {
  const permission = createFakePermission();
  const taps = createEmitter<string>();
  const shownNotifications: LocalNotification[] = [];
  const scheduledById = new Map<string, ScheduledNotification>();
  let initialUrl: string | undefined;

  return {
    ...permission,
    configureChannels: () => Promise.resolve(),
    showNotification: (notification) => {
      if (permission.isGranted()) shownNotifications.push(notification);
      return Promise.resolve();
    },
    scheduleNotification: (notification) => {
      if (scheduledById.size >= IOS_SCHEDULED_LIMIT && !scheduledById.has(notification.id)) {
        return Promise.reject(new Error(`iOS keeps at most ${IOS_SCHEDULED_LIMIT} scheduled notifications.`));
      }
      scheduledById.set(notification.id, notification);
      return Promise.resolve();
    },
    getScheduledIds: () => Promise.resolve([...scheduledById.keys()]),
    cancelNotification: (id) => {
      scheduledById.delete(id);
      return Promise.resolve();
    },
    clearNotifications: () => {
      scheduledById.clear();
      shownNotifications.length = 0;
      return Promise.resolve();
    },
    consumeInitialUrl: () => {
      const url = initialUrl;
      initialUrl = undefined;
      return url;
    },
    subscribeToTaps: taps.addListener,

    shownNotifications,
    getScheduledNotifications: () =>
      [...scheduledById.values()].sort((left, right) => left.deliverAt - right.deliverAt),
    tapNotification: (id) => {
      const notification = shownNotifications.findLast((shown) => shown.id === id) ?? scheduledById.get(id);
      if (!notification) throw new Error(`No notification has the id "${id}".`);
      taps.emitEvent(notification.url);
    },
    setInitialUrl: (url) => {
      initialUrl = url;
    },
  };
}
