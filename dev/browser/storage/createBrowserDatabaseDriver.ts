import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import type { Database as Connection } from 'sql.js';
// A phone's dev bundle resolves this import too, and the package's main entry requires node:fs there.
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseDriver } from '../../../src/data/database/database';
import type { FileSystem } from '../../../src/domain/platform/storage';

const DATABASE_PATH = 'counterfoil.db';

interface BrowserDatabaseDriver extends DatabaseDriver {
  /** Writes the in-memory database to its file, if it changed. */
  saveDatabase(): Promise<void>;
}

export function createBrowserDatabaseDriver(fileSystem: FileSystem, onChange: () => void): BrowserDatabaseDriver {
  let connection: Connection | undefined;
  let hasUnsavedChanges = false;

  // drizzle's logger is the one hook that sees every statement.
  function logQuery(query: string): void {
    if (/^\s*select\b/i.test(query)) return;
    hasUnsavedChanges = true;
    onChange();
  }

  async function saveDatabase(): Promise<void> {
    if (!connection || !hasUnsavedChanges) return;
    hasUnsavedChanges = false;
    await fileSystem.writeFile(DATABASE_PATH, connection.export());
  }

  async function closeDatabase(): Promise<void> {
    await saveDatabase();
    connection?.close();
    connection = undefined;
  }

  return {
    saveDatabase,
    closeDatabase,
    async openDatabase() {
      const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
      connection ??= new Database(await fileSystem.readFile(DATABASE_PATH));
      return drizzle(connection, { logger: { logQuery } });
    },
    async deleteDatabase() {
      await closeDatabase();
      await fileSystem.deletePath(DATABASE_PATH);
    },
  };
}
