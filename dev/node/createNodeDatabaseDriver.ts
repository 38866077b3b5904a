import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import fs from 'node:fs';
import { dirname } from 'node:path';

import type { DatabaseDriver } from '../../src/data/database/database';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export function createNodeDatabaseDriver(databasePath: string): DatabaseDriver {
  let connection: Sqlite.Database | undefined;

  async function closeDatabase(): Promise<void> {
    connection?.close();
    connection = undefined;
  }

  return {
    async openDatabase() {
      fs.mkdirSync(dirname(databasePath), { recursive: true });
      connection ??= new Sqlite(databasePath);
      return drizzle(connection);
    },
    closeDatabase,
    async deleteDatabase() {
      await closeDatabase();
      for (const suffix of DATABASE_FILE_SUFFIXES) fs.rmSync(databasePath + suffix, { force: true });
    },
  };
}
