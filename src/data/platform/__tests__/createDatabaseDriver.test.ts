import Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseDriver } from '../createDatabaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const items = sqliteTable('items', { id: integer('id').primaryKey() });

/** expo-sqlite's statement API over a real in-memory database. */
function createConnection() {
  const sqlite = new Sqlite(':memory:');
  const openStatements = new Set();

  function prepareSync(source) {
    const statement = sqlite.prepare(source);
    openStatements.add(statement);

    function executeStatement(parameters, isRaw) {
      if (!openStatements.has(statement)) throw new Error('Access to closed resource');
      if (parameters.some(Buffer.isBuffer)) throw new Error('unordered_map::at: key not found');
      if (!statement.reader) return { changes: statement.run(parameters).changes, getAllSync: () => [] };
      return { changes: 0, getAllSync: () => statement.raw(isRaw).all(parameters) };
    }

    return {
      executeSync: (parameters) => executeStatement(parameters, false),
      executeForRawResultSync: (parameters) => executeStatement(parameters, true),
      finalizeSync: () => openStatements.delete(statement),
    };
  }

  return { openStatements, prepareSync, closeAsync: async () => sqlite.close() };
}

async function openItemsDatabase() {
  const connection = createConnection();
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
  const database = await createDatabaseDriver().openDatabase();
  database.run(sql`create table items (id integer primary key)`);
  return { connection, database };
}

it('runs a prepared query more than once', async () => {
  const { database } = await openItemsDatabase();
  const insertItem = database
    .insert(items)
    .values({ id: sql.placeholder('id') })
    .prepare();

  insertItem.run({ id: 1 });
  insertItem.run({ id: 2 });

  expect(database.select().from(items).all()).toEqual([{ id: 1 }, { id: 2 }]);
});

it('binds a Buffer, which iOS refuses as an argument', async () => {
  const { database } = await openItemsDatabase();

  expect(database.values(sql`select hex(${Buffer.from([1, 2])})`)).toEqual([['0102']]);
});

it('finalizes a statement of which only the first row is read', async () => {
  const { connection, database } = await openItemsDatabase();

  expect(database.get(sql`select 1 as id union select 2`)).toEqual({ id: 1 });
  expect(connection.openStatements.size).toBe(0);
});

it('finalizes a statement that fails', async () => {
  const { connection, database } = await openItemsDatabase();

  expect(() => database.run(sql`insert into items values (1), (1)`)).toThrow();
  expect(connection.openStatements.size).toBe(0);
});

it('deletes the write-ahead log with the database', async () => {
  const log = new File(Paths.document, 'SQLite', 'counterfoil.db-wal');
  log.create({ intermediates: true });

  await createDatabaseDriver().deleteDatabase();

  expect(log.exists).toBe(false);
});
