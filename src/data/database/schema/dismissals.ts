import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Device data: it survives an index rebuild. */
export const dismissedObservations = sqliteTable('dismissed_observations', {
  id: text('id').primaryKey(),
});
