import { createNodeAdapters, type NodeAdapterOptions, type NodeAdapters } from '../../dev/node/createNodeAdapters';
import type { DatabaseDriver } from '../../src/data/database/database';
import { createTemporaryDirectory } from './createTemporaryDirectory';

export type TestAdapters = NodeAdapters;
export type TestAdapterOptions = NodeAdapterOptions;

const databaseDrivers: DatabaseDriver[] = [];

afterAll(() => Promise.all(databaseDrivers.map((driver) => driver.closeDatabase())));

/** The adapters of a fresh install. To restart the device, build its services again from the same adapters. */
export function createTestAdapters(options?: TestAdapterOptions): TestAdapters {
  const adapters = createNodeAdapters(createTemporaryDirectory(), options);
  databaseDrivers.push(adapters.databaseDriver);
  return adapters;
}
