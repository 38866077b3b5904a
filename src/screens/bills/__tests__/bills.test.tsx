import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { buildBill, commitRecords } from '../../../../test/utils/records';
import { enterText, pressControl, renderApp } from '../../../../test/utils/renderApp';
import type { PermissionStatus } from '../../../domain/platform/device';

async function openBills(promptResult: PermissionStatus = 'granted') {
  const { adapters, services } = await createTestDevice();
  adapters.permissions.setPromptResult('notifications', promptResult);
  await commitRecords(services, 'bill', buildBill());
  const device = await renderApp(adapters);
  await pressControl('Bills', 'tab');
  return device;
}

it('adds a bill', async () => {
  await openBills();
  await pressControl('Add bill');

  await enterText('Amount', '950');
  await enterText('Payee', 'Rent');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Rent, 19 Jan · Monthly, £950.00, Due today' })).toBeOnTheScreen();
});

it('shows an inline message for a reminder more than 14 days before', async () => {
  await openBills();
  await pressControl('Add bill');

  await enterText('Remind me, days before', '15');
  await pressControl('Save');

  expect(await screen.findByText('Enter a whole number of days from 0 to 14.')).toBeOnTheScreen();
});

it('files the prefilled payment and shows the next due date', async () => {
  await openBills();

  await pressControl('Mark paid: Valley Water');
  await pressControl('File it');

  expect(await screen.findByText('22 Feb · Monthly')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Valley Water, Today, £34.50, Paid' })).toBeOnTheScreen();
});

it('leaves the bill due when its payment is discarded', async () => {
  await openBills();

  await pressControl('Mark paid: Valley Water');
  await pressControl('Discard');

  expect(await screen.findByText('22 Jan · Monthly')).toBeOnTheScreen();
});

it('skips to the next due date', async () => {
  await openBills();

  await pressControl('Skip: Valley Water');

  expect(await screen.findByText('Skipped. Next due 22 Feb.')).toBeOnTheScreen();
});

it('deletes a bill', async () => {
  await openBills();
  await pressControl(/^Valley Water/);
  await pressControl('Edit bill');

  await pressControl('Delete bill');
  await pressControl('Delete');

  expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
});

it('requests the permission, and shows no banner while it is unanswered', async () => {
  const { adapters } = await openBills('undetermined');

  expect(adapters.permissions.requestedKinds).toEqual(['notifications']);
  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

it('offers the system settings once the permission is denied', async () => {
  const { adapters } = await openBills('denied');

  await pressControl('Open settings');

  expect(adapters.system.getSettingsOpenCount()).toBe(1);
});

it('cancels the reminders with the switch in Settings', async () => {
  const { adapters } = await openBills();
  await pressControl('Settings');
  expect(adapters.notifications.getReminders()).not.toEqual([]);

  await pressControl(/^Bill reminders/, 'switch');

  expect(adapters.notifications.getReminders()).toEqual([]);
});

it('skips one occurrence for a double tap', async () => {
  const { services } = await openBills();
  await pressControl(/^Valley Water/);
  await pressControl('Skip');
  await screen.findByRole('button', { name: 'Undo' });

  await pressControl('Skip');
  // Commits are serialised, so an empty one resolves after any that the tap started.
  await act(() => commitRecords(services, 'bill'));

  expect(services.ledger.listRecords('bill')).toMatchObject([{ dueDate: '2027-02-22' }]);
});
