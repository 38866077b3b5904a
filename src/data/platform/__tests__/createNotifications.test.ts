import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../createNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const REMINDER = { id: 'rent-1', billId: 'rent', title: 'Rent', body: 'Due today', fireAt: new Date(2027, 1, 1, 9) };
let scheduledRequests;

function buildNotification(data) {
  return { date: 1, request: { identifier: 'rent-1', content: { data } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduledRequests = [{ identifier: 'earlier' }];
  library.scheduleNotificationAsync.mockImplementation(async (request) => scheduledRequests.push(request));
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledRequests.splice(0));
});

it('replaces the scheduled reminders', async () => {
  await createNotifications().replaceReminders([REMINDER], 'Bills');

  expect(scheduledRequests).toMatchObject([
    {
      identifier: 'rent-1',
      content: { title: 'Rent', data: { billId: 'rent' } },
      trigger: { type: 'date', date: REMINDER.fireAt },
    },
  ]);
});

it('schedules on a channel with the given name on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNotifications().replaceReminders([REMINDER], 'Factures');

  expect(library.setNotificationChannelAsync.mock.lastCall).toMatchObject([
    scheduledRequests[0].trigger.channelId,
    { name: 'Factures' },
  ]);
});

it.each([
  ['shows a reminder', { billId: 'rent' }, true],
  ['hides a data-only push', { event: 'changed' }, false],
])('%s in the foreground', async (_title, data, isShown) => {
  createNotifications();
  const [handler] = library.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification(buildNotification(data))).toMatchObject({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
  });
});

describe('the reminder that launched the app', () => {
  const response = { notification: buildNotification({ billId: 'rent' }) };
  const listener = jest.fn();

  beforeEach(() => {
    library.getLastNotificationResponse.mockReturnValue(response);
    createNotifications().subscribeToOpenedReminders(listener);
  });

  it('is reported on subscription', () => {
    expect(listener).toHaveBeenCalledWith('rent');
  });

  it('is not reported again when it also arrives as an event', () => {
    library.addNotificationResponseReceivedListener.mock.lastCall[0](response);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
