import { sql } from 'drizzle-orm';

import type { Database, DatabaseDriver } from './database';
import migrations from './migrations/statements.json';

/** Applies the migrations after `PRAGMA user_version`, each in a transaction of its own. */
function applyMigrations(database: Database): void {
  const appliedCount = Number(database.values(sql`pragma user_version`)[0]?.[0]);
  migrations.forEach((statements, index) => {
    if (index < appliedCount) return;
    database.transaction(() => {
      for (const statement of statements) database.run(sql.raw(statement));
      database.run(sql.raw(`pragma user_version = ${index + 1}`));
    });
  });
}

export async function openDatabase(driver: DatabaseDriver): Promise<Database> {
  const database = await driver.openDatabase();
  database.all(sql`pragma journal_mode = wal`);
  database.run(sql`pragma synchronous = normal`);
  // An import rewrites the same index pages again and again: keep 16 MB of them, and checkpoint every 32 MB.
  database.run(sql`pragma cache_size = -16000`);
  database.all(sql`pragma wal_autocheckpoint = 8000`);
  applyMigrations(database);
  return database;
}

/** Runs `write` and flushes the write-ahead log to the disk, which also makes every earlier write durable. */
export function writeDurably(database: Database, write: () => void): void {
  database.run(sql`pragma synchronous = full`);
  try {
    write();
  } finally {
    database.run(sql`pragma synchronous = normal`);
  }
}
