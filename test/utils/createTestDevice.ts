import { join } from 'node:path';

import { createServices } from '../../src/core/createServices';
import { WORKING_TREE_DIRECTORY } from '../../src/data/files/directories';
import { initializeLedger } from '../../src/domain/ledger/initializeLedger';
import type { Services } from '../../src/domain/services';
import { createTestAdapters, type TestAdapterOptions, type TestAdapters } from './createTestAdapters';

export interface TestDevice {
  adapters: TestAdapters;
  services: Services;
  /** The absolute path of the working tree, in which stock git runs. */
  ledgerDirectory: string;
}

export function getLedgerDirectory(adapters: TestAdapters): string {
  return join(adapters.directory, WORKING_TREE_DIRECTORY);
}

/** Launches the app's services on `adapters`, with no background work. Call it again to restart the device. */
export async function launchDevice(adapters: TestAdapters): Promise<TestDevice> {
  await adapters.databaseDriver.closeDatabase();
  return { adapters, services: await createServices(adapters), ledgerDirectory: getLedgerDirectory(adapters) };
}

/** A device just after "Start local only": the default categories and one Cash account. */
export async function createTestDevice({
  homeCurrency = 'GBP',
  ...options
}: TestAdapterOptions & { homeCurrency?: string } = {}): Promise<TestDevice> {
  const device = await launchDevice(createTestAdapters(options));
  await initializeLedger(device.services, homeCurrency);
  return device;
}
