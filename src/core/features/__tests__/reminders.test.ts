import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { payBill } from '../../../../test/utils/payBill';
import { buildBill, commitRecords, fileTransaction } from '../../../../test/utils/records';
import { createHousehold, syncDevices } from '../../../../test/fakeRemote/connectDevices';
import type { PermissionStatus } from '../../../domain/platform/device';
import { startReminders } from '../reminders';

const BILL = buildBill({ repeat: 'none', dueDate: '2027-01-25' });

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startDevice(permission: PermissionStatus = 'granted') {
  const { adapters, services } = await createTestDevice();
  adapters.permissions.setStatus('notifications', permission);
  await commitRecords(services, 'bill', BILL);
  startReminders(services);
  await flushPromises();
  return {
    adapters,
    services,
    async listReminders() {
      await flushPromises();
      return adapters.notifications.getReminders();
    },
    async returnToForeground() {
      adapters.lifecycle.setStatus('background');
      adapters.lifecycle.setStatus('active');
      await flushPromises();
    },
  };
}

it('schedules at launch, with the payee and no amount', async () => {
  const { listReminders } = await startDevice();

  expect(await listReminders()).toMatchObject([
    { billId: BILL.id, title: 'Valley Water', body: 'This bill is due in 3 days, on Mon 25 Jan.' },
  ]);
});

it('does not prompt at launch', async () => {
  const { adapters } = await startDevice('undetermined');

  expect(adapters.permissions.requestedKinds).toEqual([]);
});

it('schedules once the prompt is accepted', async () => {
  const { services, listReminders } = await startDevice('undetermined');

  await services.reminders.requestPermission();

  expect(await listReminders()).toHaveLength(1);
});

it('does not prompt while reminders are turned off', async () => {
  const { adapters, services } = await startDevice('undetermined');
  await services.preferences.updateState({ areRemindersEnabled: false });

  await services.reminders.requestPermission();

  expect(adapters.permissions.requestedKinds).toEqual([]);
});

it('schedules after the permission is granted in the system settings', async () => {
  const { adapters, listReminders, returnToForeground } = await startDevice('denied');
  adapters.permissions.setStatus('notifications', 'granted');

  await returnToForeground();

  expect(await listReminders()).toHaveLength(1);
});

it('cancels every reminder when reminders are turned off', async () => {
  const { services, listReminders } = await startDevice();

  await services.preferences.updateState({ areRemindersEnabled: false });

  expect(await listReminders()).toEqual([]);
});

it('cancels the reminder of a paid bill', async () => {
  const { services, listReminders } = await startDevice();

  await payBill(services, BILL);

  expect(await listReminders()).toEqual([]);
});

it('rewrites the text in a new language', async () => {
  const { services, listReminders } = await startDevice();

  await services.preferences.updateState({ language: 'fr' });

  expect((await listReminders())[0]?.body).toContain('25 janv');
});

it('schedules a bill that a sync brings in', async () => {
  const { first, second } = await createHousehold();
  second.adapters.permissions.setStatus('notifications', 'granted');
  startReminders(second.services);
  await commitRecords(first.services, 'bill', BILL);

  await syncDevices(first, second);
  await flushPromises();

  expect(second.adapters.notifications.getReminders()).toHaveLength(1);
});

it('leaves the schedule alone when a transaction is filed', async () => {
  const { services, listReminders } = await startDevice();
  const scheduledReminders = await listReminders();

  await fileTransaction(services);

  expect(await listReminders()).toBe(scheduledReminders);
});

it('tries again on foreground after scheduling fails', async () => {
  const { adapters, services, listReminders, returnToForeground } = await startDevice();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(adapters.notifications, 'replaceReminders').mockRejectedValueOnce(new Error('Scheduling failed'));
  await payBill(services, BILL);

  await returnToForeground();

  expect(await listReminders()).toEqual([]);
});
