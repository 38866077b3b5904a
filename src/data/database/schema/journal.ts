import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Every driver binds and returns a Uint8Array as it is. */
const byteArray = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const journalEntries = sqliteTable('journal_entries', {
  sequence: integer('sequence').primaryKey(),
  path: text('path').notNull(),
  bytes: byteArray('bytes'),
});
