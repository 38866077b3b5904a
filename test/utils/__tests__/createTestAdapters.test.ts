import { sql } from 'drizzle-orm';

import { createTestAdapters } from '../createTestAdapters';
import { describeFileSystemContract } from '../describeFileSystemContract';

describeFileSystemContract(() => createTestAdapters().fileSystem);

it('opens an empty database after deleteDatabase', async () => {
  const { databaseDriver } = createTestAdapters();
  (await databaseDriver.openDatabase()).run(sql`create table notes (text)`);

  await databaseDriver.deleteDatabase();

  expect((await databaseDriver.openDatabase()).all(sql`select name from sqlite_master`)).toEqual([]);
});
