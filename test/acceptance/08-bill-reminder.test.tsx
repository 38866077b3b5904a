import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '../utils/createTestDevice';
import { buildBill, commitRecords } from '../utils/records';
import { renderApp } from '../utils/renderApp';

const BILL = buildBill({ dueDate: '2027-01-22', remindDaysBefore: 3 });

async function prepareDevice() {
  const device = await createTestDevice({ now: new Date(2027, 0, 19, 8) });
  device.adapters.permissions.setStatus('notifications', 'granted');
  await commitRecords(device.services, 'bill', BILL);
  return device;
}

it('schedules a notification for 09:00 today for a bill that is due in 3 days', async () => {
  const { adapters } = await renderApp((await prepareDevice()).adapters);

  await waitFor(() =>
    expect(adapters.notifications.getReminders()[0]).toMatchObject({
      title: 'Valley Water',
      fireAt: new Date(2027, 0, 19, 9),
    }),
  );
});

it('opens the bill when the notification is tapped', async () => {
  const { adapters } = await renderApp((await prepareDevice()).adapters);

  await act(async () => adapters.notifications.openReminder(BILL.id));

  expect(await screen.findByRole('button', { name: 'Mark paid' })).toBeOnTheScreen();
});

it('opens the bill when the tap launches the app', async () => {
  const { adapters } = await prepareDevice();
  adapters.notifications.openReminder(BILL.id);

  await renderApp(adapters);

  expect(await screen.findByRole('button', { name: 'Mark paid' })).toBeOnTheScreen();
});

it('opens the bill after the app lock, when the tap arrives just before the app locks', async () => {
  const { adapters, services } = await prepareDevice();
  await services.preferences.updateState({ isLockEnabled: true, lockTimeoutSeconds: 60 });
  await renderApp(adapters);
  await act(async () => adapters.lifecycle.setStatus('background'));
  adapters.clock.advanceTime(3_600_000);

  await act(async () => adapters.notifications.openReminder(BILL.id));
  await act(async () => adapters.lifecycle.setStatus('active'));

  expect(await screen.findByRole('button', { name: 'Mark paid' })).toBeOnTheScreen();
  expect(adapters.deviceLock.getState().promptCount).toBe(2);
});

it('opens the bill after the app lock, when the tap launches the app', async () => {
  const { adapters, services } = await prepareDevice();
  await services.preferences.updateState({ isLockEnabled: true });
  adapters.notifications.openReminder(BILL.id);

  await renderApp(adapters);

  expect(await screen.findByRole('button', { name: 'Mark paid' })).toBeOnTheScreen();
});
