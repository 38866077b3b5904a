import {
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type Notification,
  type NotificationResponse,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import type { Notifications } from '../../domain/platform/notifications';
import { REMINDER_CHANNEL_ID, saveReminderChannel } from './reminderChannel';

function getBillId(notification: Notification): string | undefined {
  const billId = notification.request.content.data?.billId;
  return typeof billId === 'string' ? billId : undefined;
}

export function createNotifications(): Notifications {
  let lastResponseKey: string | undefined;

  // Without a handler, nothing is shown while the app is in the foreground. A data-only push stays invisible.
  setNotificationHandler({
    async handleNotification(notification) {
      const isReminder = getBillId(notification) !== undefined;
      return {
        shouldShowBanner: isReminder,
        shouldShowList: isReminder,
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async replaceReminders(reminders, channelName) {
      await saveReminderChannel(channelName);
      await cancelAllScheduledNotificationsAsync();
      for (const { id, billId, title, body, fireAt } of reminders) {
        await scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: { billId } },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: REMINDER_CHANNEL_ID },
        });
      }
    },

    subscribeToOpenedReminders(listener) {
      function handleResponse({ notification }: NotificationResponse): void {
        // The tap that launches the app can arrive both as the last response and as an event.
        const responseKey = `${notification.request.identifier}:${notification.date}`;
        const billId = getBillId(notification);
        if (!billId || responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        clearLastNotificationResponse();
        listener(billId);
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
