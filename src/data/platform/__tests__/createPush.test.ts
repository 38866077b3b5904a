import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createPush } from '../createPush';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  BackgroundNotificationTaskResult: { NewData: 0, NoData: 1 },
  addNotificationReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'first-token' }),
  registerTaskAsync: jest.fn(async () => null),
}));

const SILENT_PUSH = { notification: null, data: { type: 'entitlement_changed' } };

function runTask(data) {
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask({ data });
}

it('registers the task that it defines', () => {
  createPush(jest.fn());

  expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(jest.mocked(defineTask).mock.lastCall[0]);
});

it.each([
  ['a silent push', 1, SILENT_PUSH],
  ['a tap on a reminder', 0, { actionIdentifier: 'default', notification: {} }],
])('with the app closed, %s calls the headless handler %d times', async (_title, expectedCount, payload) => {
  const handleHeadlessPush = jest.fn();
  createPush(handleHeadlessPush);

  await runTask(payload);

  expect(handleHeadlessPush).toHaveBeenCalledTimes(expectedCount);
});

it('gives a background push to the running app instead of the headless handler', async () => {
  const [handleHeadlessPush, listener] = [jest.fn(), jest.fn()];
  createPush(handleHeadlessPush).subscribeToPushes(listener);

  await runTask(SILENT_PUSH);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(handleHeadlessPush).not.toHaveBeenCalled();
});

it.each([
  ['push', 1],
  ['date', 0],
])('in the foreground, the trigger %s calls the listener %d times', (type, expectedCount) => {
  const listener = jest.fn(async () => undefined);
  createPush(jest.fn()).subscribeToPushes(listener);

  jest.mocked(Notifications.addNotificationReceivedListener).mock.lastCall[0]({ request: { trigger: { type } } });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('reports the device token and its replacement', async () => {
  const listener = jest.fn();
  createPush(jest.fn()).subscribeToToken(listener);
  await Notifications.getDevicePushTokenAsync();

  jest.mocked(Notifications.addPushTokenListener).mock.lastCall[0]({ type: 'ios', data: 'second-token' });

  expect(listener.mock.calls).toEqual([['first-token'], ['second-token']]);
});
