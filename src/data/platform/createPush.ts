import {
  addNotificationReceivedListener,
  addPushTokenListener,
  BackgroundNotificationTaskResult,
  type DevicePushToken,
  getDevicePushTokenAsync,
  type NotificationTaskPayload,
  registerTaskAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import type { Push } from '../../domain/plan/adapters';
import { runInBackground } from '../../domain/scheduling';

const TASK_NAME = 'entitlement-push';

/**
 * Call it at the entry point's module scope: the system runs the task without rendering anything.
 * `handleHeadlessPush` takes the pushes that arrive while there is no subscriber.
 */
export function createPush(handleHeadlessPush: () => Promise<unknown>): Push {
  let handlePush = handleHeadlessPush;

  defineTask<NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    // Android also runs the task for a tap on a reminder.
    if ('actionIdentifier' in data) return BackgroundNotificationTaskResult.NoData;
    await handlePush();
    return BackgroundNotificationTaskResult.NewData;
  });
  runInBackground(registerTaskAsync(TASK_NAME));

  return {
    subscribeToToken(listener) {
      const reportToken = ({ data }: DevicePushToken): void => listener(data);
      const subscription = addPushTokenListener(reportToken);
      runInBackground(getDevicePushTokenAsync().then(reportToken));
      return () => subscription.remove();
    },

    subscribeToPushes(listener) {
      handlePush = listener;
      const subscription = addNotificationReceivedListener(({ request: { trigger } }) => {
        if (trigger && 'type' in trigger && trigger.type === 'push') runInBackground(listener());
      });
      return () => {
        handlePush = handleHeadlessPush;
        subscription.remove();
      };
    },
  };
}
