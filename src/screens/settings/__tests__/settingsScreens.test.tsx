import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createTestDevice } from '../../../../test/utils/createTestDevice';
import { createTestViews } from '../../../../test/utils/createTestViews';
import { buildBill, commitRecords, fileTransaction } from '../../../../test/utils/records';
import { enterText, pressControl, renderApp } from '../../../../test/utils/renderApp';
import { App } from '../../../core/App';
import { deleteTransaction } from '../../../domain/transactions/editTransactions';

async function createDevice(preferences = {}) {
  const device = await createTestDevice();
  const transaction = await fileTransaction(device.services);
  await device.services.preferences.updateState(preferences);
  return { ...device, transaction };
}

async function leaveApp({ clock, deviceLock, lifecycle }, durationMs) {
  deviceLock.setAuthenticationResult(false);
  await act(async () => lifecycle.setStatus('background'));
  clock.advanceTime(durationMs);
  await act(async () => lifecycle.setStatus('active'));
}

describe('app lock', () => {
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  async function launchFromReminder() {
    const { adapters, services } = await createDevice({ isLockEnabled: true });
    await commitRecords(services, 'bill', buildBill({ id: 'water' }));
    adapters.deviceLock.setAuthenticationResult(false);
    adapters.notifications.openReminder('water');
    render(<App adapters={adapters} views={createTestViews(adapters)} />);
    await screen.findByText('Counterfoil is locked');
    return adapters;
  }

  it('mounts nothing of the ledger when a reminder opens the locked app', async () => {
    await launchFromReminder();

    expect(screen.queryByText(/Corner Shop|Valley Water/, { includeHiddenElements: true })).toBeNull();
  });

  it("opens the reminder's bill after unlocking", async () => {
    const { deviceLock } = await launchFromReminder();
    deviceLock.setAuthenticationResult(true);

    await pressControl('Unlock');

    expect(await screen.findByText('Valley Water')).toBeOnTheScreen();
  });

  it.each([60_000, -1])('locks after %i ms in the background', async (durationMs) => {
    const { adapters } = await renderApp((await createDevice({ isLockEnabled: true })).adapters);

    await leaveApp(adapters, durationMs);

    expect(screen.getByText('Counterfoil is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Corner Shop')).toBeNull();
  });

  it('stays unlocked within the timeout', async () => {
    const { adapters } = await renderApp((await createDevice({ isLockEnabled: true })).adapters);

    await leaveApp(adapters, 59_000);

    expect(screen.queryByText('Counterfoil is locked')).toBeNull();
  });

  it('keeps typed text across a lock', async () => {
    const { adapters } = await renderApp((await createDevice({ isLockEnabled: true })).adapters);
    await enterText('Search payees and notes', 'corner');
    await leaveApp(adapters, 60_000);
    adapters.deviceLock.setAuthenticationResult(true);

    await pressControl('Unlock');

    expect(await screen.findByDisplayValue('corner')).toBeOnTheScreen();
  });

  it("leaves the locked app on Android's back button", async () => {
    const { adapters } = await renderApp((await createDevice({ isLockEnabled: true })).adapters);
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener');
    jest.spyOn(BackHandler, 'exitApp');
    await leaveApp(adapters, 60_000);
    const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;

    handleBackPress();

    expect(BackHandler.exitApp).toHaveBeenCalled();
  });

  it('covers the app switcher once it is turned on', async () => {
    const { adapters } = await renderApp((await createDevice()).adapters);
    await pressControl('Settings');

    await pressControl(/^App lock/, 'switch');

    expect(adapters.deviceLock.getState().isPreviewCovered).toBe(true);
  });

  it('cannot be turned on without a device passcode', async () => {
    const { adapters, services } = await renderApp((await createDevice()).adapters);
    adapters.deviceLock.setAvailable(false);
    await pressControl('Settings');

    await pressControl(/^App lock/, 'switch');

    expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
    expect(services.preferences.getState().isLockEnabled).toBe(false);
  });
});

it('shows no amount while amounts are hidden', async () => {
  await renderApp((await createDevice({ areAmountsHidden: true })).adapters);

  await screen.findByText('Corner Shop');

  expect(screen.queryByText(/40/)).toBeNull();
});

it("applies the chosen appearance to the system's dialogs", async () => {
  const { adapters } = await renderApp((await createDevice({ appearance: 'dark' })).adapters);

  expect(adapters.system.getAppearance()).toBe('dark');
});

it('applies a chosen number format', async () => {
  await renderApp((await createDevice()).adapters);
  await pressControl('Settings');
  await pressControl(/^Number format/);

  await pressControl('1.234,56', 'radio');
  await pressControl('Back');

  expect(await screen.findByText('−£40,00')).toBeOnTheScreen();
});

it('restores a deleted transaction from Activity', async () => {
  const { adapters, services: firstServices, transaction } = await createDevice();
  await deleteTransaction(firstServices, transaction.id);
  const { services } = await renderApp(adapters);

  for (const name of ['Settings', /^Activity/, /^Deleted Corner Shop/, 'Bring it back']) await pressControl(name);

  await screen.findByText('Restored');
  expect(services.ledger.findRecord('transaction', transaction.id)).toEqual(transaction);
});

describe('erasing the device', () => {
  async function openEraseSheet() {
    const { adapters } = await renderApp((await createDevice({ areAmountsHidden: true })).adapters);
    await adapters.secureStore.setItem('sync.token', 'secret');
    for (const name of ['Settings', 'Erase data from this phone']) await pressControl(name);
    return adapters;
  }

  it('waits for an acknowledgement', async () => {
    await openEraseSheet();

    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
  });

  it('returns to onboarding with no record, setting or secret', async () => {
    const { fileSystem, keyValueStore, secureStore } = await openEraseSheet();
    await pressControl(/^I understand/, 'switch');

    await pressControl('Erase everything');

    expect(await screen.findByText('Start local only')).toBeOnTheScreen();
    expect(await fileSystem.listDirectory('ledger/transactions')).toEqual([]);
    expect([await keyValueStore.getItem('preferences'), await secureStore.getItem('sync.token')]).toEqual([null, null]);
  });
});
