import Sqlite from 'better-sqlite3';
import { getTableName } from 'drizzle-orm';
import fs from 'node:fs';
import { join } from 'node:path';

import * as indexTables from '../../src/data/database/schema/ledgerIndex';
import { GIT_DIRECTORY } from '../../src/data/files/directories';
import { createTestAdapters } from './createTestAdapters';
import { launchDevice, type TestDevice } from './createTestDevice';

/** Returns every row of the index, in an order that does not depend on how it was built. */
export function dumpIndex({ adapters }: TestDevice): Record<string, string[]> {
  const connection = new Sqlite(adapters.databasePath, { readonly: true });
  const entries = Object.values(indexTables)
    .map(getTableName)
    .map((name) => {
      const rows = connection.prepare(`select * from ${name}`).all();
      return [name, Array.from(rows, (row) => JSON.stringify(row)).sort()];
    });
  connection.close();
  return Object.fromEntries(entries);
}

/** Returns the rows of an index that is built from nothing but a copy of the device's `.git`. */
export async function dumpRebuiltIndex(device: TestDevice): Promise<Record<string, string[]>> {
  const adapters = createTestAdapters();
  fs.cpSync(join(device.adapters.directory, GIT_DIRECTORY), join(adapters.directory, GIT_DIRECTORY), {
    recursive: true,
  });
  const rows = dumpIndex(await launchDevice(adapters));
  await adapters.databaseDriver.closeDatabase();
  return rows;
}
