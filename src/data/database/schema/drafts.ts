import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Draft } from '../../../domain/drafts/draft';

export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  content: text('content', { mode: 'json' }).$type<Draft>().notNull(),
});
