import { initializeLedger } from '../../src/domain/ledger/initializeLedger';
import type { ConnectionSettings } from '../../src/domain/sync/connection';
import { createTestAdapters, type TestAdapterOptions } from '../utils/createTestAdapters';
import { launchDevice, type TestDevice } from '../utils/createTestDevice';
import { createFakeRemote, type FakeRemote } from './createFakeRemote';

type Login = Pick<FakeRemote, 'origin' | 'token' | 'url'>;

export interface Household {
  remote: FakeRemote;
  /** Ada's device, which created the ledger. */
  first: TestDevice;
  /** Ben's device. */
  second: TestDevice;
}

export function buildConnectionSettings(
  { url, token }: Login,
  settings: Partial<ConnectionSettings> = {},
): ConnectionSettings {
  return { url, token, branch: 'main', authorName: 'Ada', ...settings };
}

/** Puts the device online, and runs both steps of connecting. */
export async function connectDevice(
  { adapters, services }: Pick<TestDevice, 'adapters' | 'services'>,
  remote: Login,
  settings?: Partial<ConnectionSettings>,
): Promise<void> {
  adapters.network.setOnline(true);
  await services.sync.completeConnection(await services.sync.inspectRemote(buildConnectionSettings(remote, settings)));
}

/** A fresh install after "Connect repository", online and synced. It creates the ledger if the remote has none. */
export async function createConnectedDevice(
  remote: Login,
  {
    authorName = 'Ada',
    homeCurrency = 'GBP',
    ...options
  }: TestAdapterOptions & { authorName?: string; homeCurrency?: string } = {},
): Promise<TestDevice> {
  const device = await launchDevice(createTestAdapters({ insecureGitOrigins: [remote.origin], ...options }));
  await connectDevice(device, remote, { authorName });
  if (!device.services.ledger.isCreated()) {
    await initializeLedger(device.services, homeCurrency);
    await syncDevices(device);
  }
  return device;
}

/** Two synced devices on one remote. No trigger runs, so they sync only when the test says so. */
export async function createHousehold(options?: TestAdapterOptions): Promise<Household> {
  const remote = await createFakeRemote();
  const first = await createConnectedDevice(remote, { ...options, authorName: 'Ada' });
  const second = await createConnectedDevice(remote, { ...options, authorName: 'Ben' });
  return { remote, first, second };
}

/** Syncs the devices one after another, and throws the error of any that fails. */
export async function syncDevices(...devices: Pick<TestDevice, 'services'>[]): Promise<void> {
  for (const { services } of devices) {
    await services.sync.syncNow();
    const { error } = services.sync.getState();
    if (error) throw error.cause ?? error;
  }
}
