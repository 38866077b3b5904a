import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Opens the device's one SQLite database. The app sets the pragmas and applies the migrations. */
export interface DatabaseDriver {
  openDatabase(): Promise<Database>;
  /** Does nothing if the database is not open. */
  closeDatabase(): Promise<void>;
  /** Closes the database and deletes its files. */
  deleteDatabase(): Promise<void>;
}
