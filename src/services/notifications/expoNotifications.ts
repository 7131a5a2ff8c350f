import * as ExpoNotifications from 'expo-notifications';
import { z } from 'zod';

import type { NotificationPermission, Notifications, ScheduledNotification } from './notifications';

const CHANNEL_ID = 'reminders';

const tapDataSchema = z.object({
  target: z.object({ vehicleId: z.string(), reminderId: z.string() }),
});

// iOS stores a date trigger as an interval, so the time is read back from the data.
const scheduledDataSchema = tapDataSchema.extend({ fireAt: z.number() });

function toPermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports the status `denied` before the first prompt, and also, with `granted`, when
  // notifications are switched off in the system settings.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function parseScheduledRequest({
  identifier,
  content,
}: ExpoNotifications.NotificationRequest): ScheduledNotification[] {
  const { data } = scheduledDataSchema.safeParse(content.data);
  if (!data) return [];
  return [{ id: identifier, title: content.title ?? '', body: content.body ?? '', ...data }];
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification that fires in the foreground is hidden.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermissionStatus() {
      return toPermission(await ExpoNotifications.getPermissionsAsync());
    },

    async requestPermission() {
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },

    async setChannelName(name) {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
    },

    async listScheduled() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.flatMap(parseScheduledRequest);
    },

    async schedule({ id, title, body, target, fireAt }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { target, fireAt } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    async present({ id, title, body, target }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { target } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: ExpoNotifications.NotificationResponse) {
        // The library keeps the last response, which the next subscriber would otherwise receive.
        ExpoNotifications.clearLastNotificationResponse();
        const { data } = tapDataSchema.safeParse(notification.request.content.data);
        if (data) listener(data.target);
      }

      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
