import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  NOTIFICATION_CHANNEL_IDS,
  type LocalNotification,
  type NotificationChannelNames,
  type PushService,
} from '../pushService';
import { createPermissionControl } from './permissionControl';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function configureChannels(channelNames: NotificationChannelNames): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channelId of NOTIFICATION_CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: channelNames[channelId],
      // Android shows a heads-up banner only for a channel of high importance.
      importance:
        channelId === 'captures' ? Notifications.AndroidImportance.HIGH : Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function submitNotification(
  { id, title, body, url }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger,
  });
}

/** Clears the library's stored response, which would otherwise be reported again as the launch tap. */
function consumeResponseUrl(response: Notifications.NotificationResponse | null): string | undefined {
  Notifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : undefined;
}

export function createDevicePushService(): PushService {
  Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });

  return {
    ...createPermissionControl(Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync),
    configureChannels,
    showNotification: (notification) => submitNotification(notification, { channelId: notification.channelId }),
    scheduleNotification: (notification) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.deliverAt,
        channelId: notification.channelId,
      }),
    getScheduledIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    clearNotifications: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    consumeInitialUrl: () => consumeResponseUrl(Notifications.getLastNotificationResponse()),
    subscribeToTaps: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = consumeResponseUrl(response);
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
