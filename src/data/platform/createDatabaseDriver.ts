import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory, Paths } from 'expo-file-system';
import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseDriver } from '../database/database';
import { toNativeBytes } from './toNativeBytes';

const DATABASE_NAME = 'counterfoil.db';
/** expo-sqlite's default, inside the document directory. */
const DATABASE_DIRECTORY_NAME = 'SQLite';

type QueryResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

function toNativeValue(value: SQLiteBindValue): SQLiteBindValue {
  return value instanceof Uint8Array ? toNativeBytes(value) : value;
}

function runQuery(
  connection: SQLiteDatabase,
  source: string,
  executeStatement: (statement: SQLiteStatement) => QueryResult,
): QueryResult {
  const statement = connection.prepareSync(source);
  try {
    const result = executeStatement(statement);
    const rows = result.getAllSync();
    const { changes, lastInsertRowId } = result;
    return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] };
  } finally {
    statement.finalizeSync();
  }
}

/**
 * drizzle never finalizes the statements that it prepares, and expo-sqlite frees them only on close. Each query would
 * leak one, and a partly read one would keep its read transaction open. drizzle calls no other method of its client.
 */
function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const client = {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindValue[]) =>
        runQuery(connection, source, (statement) => statement.executeSync(parameters.map(toNativeValue))),
      executeForRawResultSync: (parameters: SQLiteBindValue[]) =>
        runQuery(connection, source, (statement) => statement.executeForRawResultSync(parameters.map(toNativeValue))),
    }),
  };
  return client as SQLiteDatabase;
}

export function createDatabaseDriver(): DatabaseDriver {
  let connection: SQLiteDatabase | undefined;

  async function closeDatabase(): Promise<void> {
    const openConnection = connection;
    connection = undefined;
    await openConnection?.closeAsync();
  }

  return {
    async openDatabase() {
      connection ??= await openDatabaseAsync(DATABASE_NAME);
      return drizzle(createFinalizingClient(connection));
    },
    closeDatabase,
    async deleteDatabase() {
      await closeDatabase();
      // `deleteDatabaseAsync` would leave the write-ahead log of a corrupt database behind.
      const directory = new Directory(Paths.document, DATABASE_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}
